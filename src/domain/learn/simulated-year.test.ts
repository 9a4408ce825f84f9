import { addMinutes } from 'date-fns/addMinutes';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { createSeededRandomSource } from '../../../test/fakes/create-seeded-random-source';
import { groupBy } from '../collections/group-by';
import type { CardState } from './card-state';
import { createStudyPlan } from './create-study-plan';
import { createNewCardState, type Grade, scheduleReview } from './schedule-review';

const NEW_PER_DAY = 2;
const DECKS = Object.entries({ a: 129, b: 107, c: 196 }).map(([id, length]) => ({
  id,
  passageIds: Array.from({ length }, (_, index) => `${id}.${index + 1}`),
}));
const WEIGHTED_GRADES: Grade[] = ['again', 'hard', 'good', 'good', 'good', 'good', 'good', 'easy'];
/** Near both midnights, where a daylight saving error changes the day. */
const SESSION_HOURS = [0, 23];

/** Reviews everything that is offered, twice a day, for the whole of 2027. */
function simulateYear() {
  const { getFraction } = createSeededRandomSource(1647);
  const settings = { enabledDecks: ['a', 'b', 'c'], newPerDay: NEW_PER_DAY };
  const cardStates = new Map<string, CardState>();
  const reviews: { previousState: CardState; time: Date }[] = [];

  for (let dayOfYear = 1; dayOfYear <= 365; dayOfYear++) {
    for (const hour of SESSION_HOURS) {
      const now = new Date(2027, 0, dayOfYear, hour, 20);
      const plan = createStudyPlan({ decks: DECKS, cardStates, settings, now });
      [...plan.duePassageIds, ...plan.newPassageIds].forEach((passageId, index) => {
        const time = addMinutes(now, index / 4);
        const previousState = cardStates.get(passageId) ?? createNewCardState(passageId, time);
        const grade = WEIGHTED_GRADES[Math.floor(getFraction() * WEIGHTED_GRADES.length)]!;
        cardStates.set(passageId, scheduleReview(previousState, grade, time));
        reviews.push({ previousState, time });
      });
    }
  }
  return { cardStates: [...cardStates.values()], reviews };
}

const { cardStates, reviews } = simulateYear();

it('runs in a time zone with daylight saving time', () => {
  expect(new Date(2027, 0, 1).getTimezoneOffset()).not.toBe(new Date(2027, 6, 1).getTimezoneOffset());
});

it('introduces all 432 cards', () => {
  expect(cardStates).toHaveLength(432);
});

it('introduces exactly newPerDay cards a day until none is left', () => {
  const cardsByDay = groupBy(cardStates, ({ introducedAt }) => new Date(introducedAt!).toDateString());

  expect([...cardsByDay.values()].map((cards) => cards.length)).toEqual(Array(432 / NEW_PER_DAY).fill(NEW_PER_DAY));
});

it('offers each card in review exactly its rounded interval after its last review', () => {
  const dayErrors = reviews
    .filter(({ previousState }) => previousState.state === 'review')
    .map(({ previousState: { lastReviewedAt, intervalDays }, time }) => {
      return differenceInCalendarDays(time, new Date(lastReviewedAt!)) - Math.round(intervalDays);
    });

  expect(new Set(dayErrors)).toEqual(new Set([0]));
});

it('leaves no card overdue', () => {
  const lastSessionTime = new Date(2027, 11, 31, 23, 20);

  expect(cardStates.filter(({ dueAt }) => new Date(dueAt) < lastSessionTime)).toEqual([]);
});
