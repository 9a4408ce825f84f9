import fc from 'fast-check';

import { createCardState } from '../../../test/create-card-state';
import { cardStateSchema } from './card-state';
import { createNewCardState, getAvailableTime, type Grade, GRADES, scheduleReview } from './schedule-review';

const NOW = new Date(2027, 0, 13, 9, 0);
const NEW_CARD = createNewCardState('catechism.1', NOW);

describe('a new card', () => {
  it.each([
    { grade: 'again', state: 'relearning', ease: 2.3, dueAt: new Date(2027, 0, 13, 9, 10) },
    { grade: 'hard', state: 'learning', ease: 2.35, dueAt: new Date(2027, 0, 13, 9, 15) },
    { grade: 'good', state: 'review', ease: 2.5, dueAt: new Date(2027, 0, 14, 9, 0) },
    { grade: 'easy', state: 'review', ease: 2.65, dueAt: new Date(2027, 0, 16, 9, 0) },
  ] as const)('graded $grade enters $state', ({ grade, state, ease, dueAt }) => {
    expect(scheduleReview(NEW_CARD, grade, NOW)).toMatchObject({ state, ease, dueAt: dueAt.toISOString() });
  });

  it('graded easy has an interval of 1 day × the new ease × 1.3', () => {
    expect(scheduleReview(NEW_CARD, 'easy', NOW).intervalDays).toBeCloseTo(3.445);
  });

  it('records its introduction at the first review only', () => {
    const learningCard = scheduleReview(NEW_CARD, 'hard', NOW);

    expect(scheduleReview(learningCard, 'good', new Date(2027, 0, 20)).introducedAt).toBe(NOW.toISOString());
  });
});

describe('a card in review', () => {
  it.each([
    { grade: 'hard', ease: 2.35, intervalDays: 12 },
    { grade: 'good', ease: 2.5, intervalDays: 25 },
    { grade: 'easy', ease: 2.65, intervalDays: 34.45 },
  ] as const)('graded $grade goes from 10 to $intervalDays days', ({ grade, ease, intervalDays }) => {
    const nextState = scheduleReview(createCardState({ intervalDays: 10, ease: 2.5 }), grade, NOW);

    expect(nextState).toMatchObject({ state: 'review', ease, intervalDays: expect.closeTo(intervalDays) });
  });

  it('graded again lapses and loses its interval', () => {
    const nextState = scheduleReview(createCardState({ intervalDays: 100, lapses: 2 }), 'again', NOW);

    expect(nextState).toMatchObject({ state: 'relearning', lapses: 3, ease: 2.3, intervalDays: 0 });
  });

  it('counts the review and records its time', () => {
    const nextState = scheduleReview(createCardState({ reps: 3 }), 'good', NOW);

    expect(nextState).toMatchObject({ reps: 4, lapses: 0, lastReviewedAt: NOW.toISOString() });
  });

  it('keeps a fractional interval and rounds it for the due date', () => {
    const nextState = scheduleReview(createCardState({ intervalDays: 1, ease: 2.5 }), 'good', NOW);

    expect(nextState).toMatchObject({ intervalDays: 2.5, dueAt: new Date(2027, 0, 16, 9, 0).toISOString() });
  });

  it('has its interval capped at 365 days', () => {
    expect(scheduleReview(createCardState({ intervalDays: 300 }), 'good', NOW).intervalDays).toBe(365);
  });

  it('waits a day even when its imported interval is a small fraction', () => {
    expect(scheduleReview(createCardState({ intervalDays: 0.1 }), 'hard', NOW).intervalDays).toBe(1);
  });

  it('is available from the start of its due day', () => {
    const cardState = createCardState({ dueAt: new Date(2027, 0, 14, 21, 30).toISOString() });

    expect(getAvailableTime(cardState)).toEqual(new Date(2027, 0, 14));
  });
});

describe('a card in relearning', () => {
  const cardState = createCardState({ state: 'relearning', intervalDays: 0 });

  it('stays in relearning when graded hard', () => {
    expect(scheduleReview(cardState, 'hard', NOW).state).toBe('relearning');
  });

  it('returns to review with 1 day when graded good', () => {
    expect(scheduleReview(cardState, 'good', NOW)).toMatchObject({ state: 'review', intervalDays: 1 });
  });
});

describe('daylight saving time', () => {
  it.each([
    { change: 'starts', now: '2027-03-13T23:30:00-05:00', expected: '2027-03-14T23:30:00-04:00' },
    { change: 'ends', now: '2027-11-07T00:30:00-04:00', expected: '2027-11-08T00:30:00-05:00' },
  ])('adds one local calendar day when it $change', ({ now, expected }) => {
    expect(scheduleReview(NEW_CARD, 'good', new Date(now)).dueAt).toBe(new Date(expected).toISOString());
  });
});

describe('after any sequence of grades', () => {
  const reviewedCard = fc
    .array(fc.constantFrom(...GRADES), { maxLength: 60, size: 'max' })
    .map((grades) => grades.reduce((cardState, grade) => scheduleReview(cardState, grade, NOW), NEW_CARD));
  const assertForAllCards = (predicate: (cardState: typeof NEW_CARD) => boolean) =>
    fc.assert(fc.property(reviewedCard, predicate), { seed: 1563, numRuns: 500 });

  it('the ease is at least 1.3', () => assertForAllCards(({ ease }) => ease >= 1.3));

  it('the interval is at most 365 days', () => assertForAllCards(({ intervalDays }) => intervalDays <= 365));

  it('the state can be exported', () => assertForAllCards((card) => cardStateSchema.isValidSync(card)));

  it('Hard ≤ Good ≤ Easy', () =>
    assertForAllCards((cardState) => {
      const getDueAt = (grade: Grade) => scheduleReview(cardState, grade, NOW).dueAt;
      return getDueAt('hard') <= getDueAt('good') && getDueAt('good') <= getDueAt('easy');
    }));
});
