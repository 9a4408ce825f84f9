import { replaceRanges, splitMarkedRanges } from './text-range';

it('marks the part of a range that a marked range covers', () => {
  expect(splitMarkedRanges({ start: 5, end: 10 }, [{ start: 2, end: 7 }])).toEqual([
    { start: 5, end: 7, isMarked: true },
    { start: 7, end: 10, isMarked: false },
  ]);
});

it('replaces ranges that are given in any order', () => {
  const ranges = [
    { start: 8, end: 13 },
    { start: 0, end: 3 },
  ];

  expect(replaceRanges('one two three', ranges, (word) => word.toUpperCase())).toBe('ONE two THREE');
});
