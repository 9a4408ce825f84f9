import { formatCount } from './format-count';

it.each([
  [0, '0 verses'],
  [1, '1 verse'],
  [999, '999 verses'],
  [1_234_567, '1,234,567 verses'],
])('formats %d as "%s"', (count, expected) => {
  expect(formatCount(count, 'verse')).toBe(expected);
});
