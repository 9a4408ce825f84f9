import { findClauseIndex } from './audio-track';

it.each([
  [500, -1],
  [1_000, 0],
  [6_999, 1],
  [9_000, 2],
])('finds at %d ms the clause index %d', (offsetMs, expectedIndex) => {
  const track = {
    passageId: 'primer.1',
    startMs: 0,
    durationMs: 10_000,
    answerOffsetMs: 4_000,
    clauseOffsetsMs: [1_000, 4_000, 7_000],
  };

  expect(findClauseIndex(track, offsetMs)).toBe(expectedIndex);
});
