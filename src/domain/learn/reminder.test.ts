import { createCardState } from '../../../test/create-card-state';
import { planReminders, REMINDER_WINDOW_DAYS } from './reminder';

const NOW = new Date(2027, 0, 13, 9, 0);

const createCard = (dueTime: Date, state: 'review' | 'relearning' = 'review') =>
  createCardState({ state, dueAt: dueTime.toISOString() });

it('plans nothing without a started card', () => {
  expect(planReminders({ startedCards: [], reminderTime: '20:00', now: NOW })).toEqual([]);
});

it.each([
  {
    situation: 'today when the time is ahead',
    card: createCard(NOW),
    time: '20:00',
    expected: new Date(2027, 0, 13, 20),
  },
  {
    situation: 'tomorrow when the time is past',
    card: createCard(NOW),
    time: '08:00',
    expected: new Date(2027, 0, 14, 8),
  },
  {
    situation: 'on the due day of a card last reviewed in the evening',
    card: createCard(new Date(2027, 0, 15, 22)),
    time: '08:00',
    expected: new Date(2027, 0, 15, 8),
  },
  {
    situation: 'tomorrow when a relearning card falls due after the time',
    card: createCard(new Date(2027, 0, 13, 9, 10), 'relearning'),
    time: '09:05',
    expected: new Date(2027, 0, 14, 9, 5),
  },
  {
    situation: 'on a due day that is months away',
    card: createCard(new Date(2027, 8, 1)),
    time: '08:00',
    expected: new Date(2027, 8, 1, 8),
  },
])('starts $situation', ({ card, time, expected }) => {
  expect(planReminders({ startedCards: [card], reminderTime: time, now: NOW })[0]?.time).toEqual(expected);
});

it('skips a day that has had its reminder', () => {
  const lastDeliveryTime = new Date(2027, 0, 13, 8);

  const [reminder] = planReminders({
    startedCards: [createCard(NOW)],
    reminderTime: '20:00',
    lastDeliveryTime,
    now: NOW,
  });

  expect(reminder?.time).toEqual(new Date(2027, 0, 14, 20));
});

it('counts the cards that are due by each reminder', () => {
  const startedCards = [createCard(NOW), createCard(new Date(2027, 0, 14))];

  const [first, second] = planReminders({ startedCards, reminderTime: '20:00', now: NOW });

  expect([first?.body, second?.body]).toEqual(['1 catechism card is due.', '2 catechism cards are due.']);
});

it.each([2, 10])('keeps the local time, once a day, across the daylight saving change of month index %i', (month) => {
  const now = new Date(2027, month, 1);

  const reminders = planReminders({ startedCards: [createCard(now)], reminderTime: '08:00', now });

  expect(reminders.map(({ time }) => time)).toEqual(
    Array.from({ length: REMINDER_WINDOW_DAYS }, (_, index) => new Date(2027, month, index + 1, 8)),
  );
});
