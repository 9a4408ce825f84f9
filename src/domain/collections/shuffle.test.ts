import { createSeededRandomSource } from '../../../test/fakes/create-seeded-random-source';
import { shuffle } from './shuffle';

it('returns the same items in another order', () => {
  const items = [1, 2, 3, 4, 5, 6, 7, 8];

  const shuffledItems = shuffle(items, createSeededRandomSource().getFraction);

  expect(shuffledItems).not.toEqual(items);
  expect([...shuffledItems].sort()).toEqual(items);
});

it('puts an item first in proportion to its weight', () => {
  const { getFraction } = createSeededRandomSource();

  const firstItems = Array.from({ length: 2_000 }, () => shuffle([1, 4], getFraction, (weight) => weight)[0]);

  expect(firstItems.filter((item) => item === 4).length / 2_000).toBeCloseTo(0.8, 1);
});
