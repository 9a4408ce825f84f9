import { moveRangeBound } from './practice-setup';

it.each([
  { bound: 'firstSequence', sequence: 7, expected: { firstSequence: 7, lastSequence: 10 } },
  { bound: 'firstSequence', sequence: 20, expected: { firstSequence: 20, lastSequence: 20 } },
  { bound: 'lastSequence', sequence: 2, expected: { firstSequence: 2, lastSequence: 2 } },
] as const)('keeps the range 5–10 ascending when $bound becomes $sequence', ({ bound, sequence, expected }) => {
  expect(moveRangeBound({ firstSequence: 5, lastSequence: 10 }, bound, sequence)).toEqual(expected);
});
