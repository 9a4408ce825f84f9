import { getCurrentLordsDay } from './get-current-lords-day';

it.each([
  { description: 'the first Sunday of the year', now: new Date(2027, 0, 3), expected: 1 },
  { description: 'late on the Saturday after it', now: new Date(2027, 0, 9, 23, 59), expected: 1 },
  { description: 'the second Sunday', now: new Date(2027, 0, 10), expected: 2 },
  { description: 'a first Sunday on January 7', now: new Date(2024, 0, 7), expected: 1 },
  { description: 'a January day before the first Sunday', now: new Date(2027, 0, 1), expected: 52 },
  { description: 'a 53rd Sunday', now: new Date(2023, 11, 31), expected: 52 },
])('returns $expected on $description', ({ now, expected }) => {
  expect(getCurrentLordsDay(now, 52)).toBe(expected);
});
