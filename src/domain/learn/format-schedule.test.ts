import { describeNextCards, formatTimeOfDay } from './format-schedule';

const NOW = new Date(2027, 0, 13, 9, 0);

const describeNext = (nextDueTime: Date | undefined, hasNewCardsTomorrow: boolean, now = NOW) =>
  describeNextCards({ duePassageIds: [], newPassageIds: [], nextDueTime, hasNewCardsTomorrow }, now);

it.each([
  { dueTime: new Date(2027, 0, 14), hasNewCards: true, expected: 'Your next review is tomorrow.' },
  { dueTime: new Date(2027, 0, 17), hasNewCards: false, expected: 'Your next review is in 4 days, on January 17.' },
  {
    dueTime: new Date(2027, 0, 17),
    hasNewCards: true,
    expected: 'Your next review is in 4 days, on January 17. New cards arrive tomorrow.',
  },
  { dueTime: undefined, hasNewCards: true, expected: 'New cards arrive tomorrow.' },
  {
    dueTime: undefined,
    hasNewCards: false,
    expected: 'Nothing is scheduled. Turn on a deck, or allow new cards in Settings.',
  },
])('says "$expected"', ({ dueTime, hasNewCards, expected }) => {
  expect(describeNext(dueTime, hasNewCards)).toBe(expected);
});

it('gives the time of day for a card that returns just after midnight', () => {
  const dueTime = new Date(2027, 0, 14, 0, 5);

  expect(describeNext(dueTime, false, new Date(2027, 0, 13, 23, 55))).toContain(`at ${formatTimeOfDay(dueTime)}`);
});
