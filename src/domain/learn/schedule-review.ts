import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { startOfDay } from 'date-fns/startOfDay';

import { type CardState, MAX_INTERVAL_DAYS, MIN_EASE } from './card-state';

export const GRADES = ['again', 'hard', 'good', 'easy'] as const;
export type Grade = (typeof GRADES)[number];

const INITIAL_EASE = 2.5;
const EASE_CHANGES: Record<Grade, number> = { again: -0.2, hard: -0.15, good: 0, easy: 0.15 };
const AGAIN_DELAY_MINUTES = 10;
const HARD_DELAY_MINUTES = 15;
const FIRST_INTERVAL_DAYS = 1;
const HARD_MULTIPLIER = 1.2;
const EASY_MULTIPLIER = 1.3;

type Schedule = Pick<CardState, 'state' | 'intervalDays' | 'dueAt'>;

export function createNewCardState(passageId: string, now: Date): CardState {
  return {
    passageId,
    state: 'new',
    ease: INITIAL_EASE,
    intervalDays: 0,
    dueAt: now.toISOString(),
    reps: 0,
    lapses: 0,
    lastReviewedAt: null,
    introducedAt: null,
  };
}

/**
 * Returns the state of a card after a review at `now`. The ease changes first, and the interval uses the new ease.
 * Invariants: `ease` ≥ 1.3, `intervalDays` ≤ 365, and a higher grade is never due earlier.
 */
export function scheduleReview(cardState: CardState, grade: Grade, now: Date): CardState {
  // Rounding keeps the ease from accumulating floating-point error.
  const ease = Math.max(MIN_EASE, Number((cardState.ease + EASE_CHANGES[grade]).toFixed(2)));
  return {
    ...cardState,
    ...getNextSchedule({ ...cardState, ease }, grade, now),
    ease,
    reps: cardState.reps + 1,
    lapses: cardState.lapses + (grade === 'again' ? 1 : 0),
    lastReviewedAt: now.toISOString(),
    introducedAt: cardState.state === 'new' ? now.toISOString() : cardState.introducedAt,
  };
}

/** Returns the time from which a started card can be reviewed: in `review`, the start of the local day of `dueAt`. */
export function getAvailableTime({ state, dueAt }: CardState): Date {
  return state === 'review' ? startOfDay(new Date(dueAt)) : new Date(dueAt);
}

function getNextSchedule({ state, ease, intervalDays }: CardState, grade: Grade, now: Date): Schedule {
  switch (grade) {
    case 'again':
      return scheduleInMinutes('relearning', AGAIN_DELAY_MINUTES, now);
    case 'hard':
      return intervalDays === 0
        ? scheduleInMinutes(state === 'relearning' ? 'relearning' : 'learning', HARD_DELAY_MINUTES, now)
        : scheduleInDays(intervalDays * HARD_MULTIPLIER, now);
    case 'good':
      return scheduleInDays(intervalDays === 0 ? FIRST_INTERVAL_DAYS : intervalDays * ease, now);
    case 'easy':
      return scheduleInDays((intervalDays === 0 ? FIRST_INTERVAL_DAYS : intervalDays) * ease * EASY_MULTIPLIER, now);
  }
}

function scheduleInMinutes(state: CardState['state'], minuteCount: number, now: Date): Schedule {
  return { state, intervalDays: 0, dueAt: addMinutes(now, minuteCount).toISOString() };
}

/** The lower bound keeps an imported interval of under half a day from being due again at once. */
function scheduleInDays(dayCount: number, now: Date): Schedule {
  const intervalDays = Math.min(MAX_INTERVAL_DAYS, Math.max(FIRST_INTERVAL_DAYS, dayCount));
  return { state: 'review', intervalDays, dueAt: addDays(now, Math.round(intervalDays)).toISOString() };
}
