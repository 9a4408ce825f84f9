import { createReadingListItem } from '../../../test/saved-item-factories';
import { appendToReadingList, moveInReadingList, restoreToReadingList } from './reading-list';
import type { ReadingListItem } from './saved-item';

const createList = (positions: Record<string, number>) =>
  Object.entries(positions).map(([passageId, position]) => createReadingListItem({ passageId, position }));
const getPositions = (items: ReadingListItem[]) =>
  Object.fromEntries(items.map((item) => [item.passageId, item.position]));

it('appends after the last position and skips listed passages', () => {
  const changedItems = appendToReadingList(createList({ a: 0, b: 5 }), createList({ b: 0, c: 0, d: 0 }));

  expect(getPositions(changedItems)).toEqual({ c: 6, d: 7 });
});

it('appends a passage once when it is given twice', () => {
  expect(appendToReadingList([], [...createList({ a: 0 }), ...createList({ a: 1 })])).toHaveLength(1);
});

it('moves an item among the existing positions, which keeps the gap of a removed item', () => {
  const changedItems = moveInReadingList(createList({ a: 0, b: 2, c: 3, d: 4 }), 'a', 2);

  expect(getPositions(changedItems)).toEqual({ b: 0, c: 2, a: 3 });
});

it.each([
  ['a', -1],
  ['b', 2],
])('changes nothing when "%s" moves past its end of the list', (passageId, toIndex) => {
  expect(moveInReadingList(createList({ a: 0, b: 1 }), passageId, toIndex)).toEqual([]);
});

it('restores an item ahead of one that has taken its position', () => {
  const removedItem = createReadingListItem({ passageId: 'b', position: 1 });

  expect(getPositions(restoreToReadingList(createList({ a: 0, c: 1 }), [removedItem]))).toEqual({ b: 1, c: 2 });
});

it('does not restore a passage that was added again', () => {
  expect(restoreToReadingList(createList({ a: 3 }), [createReadingListItem({ passageId: 'a' })])).toEqual([]);
});
