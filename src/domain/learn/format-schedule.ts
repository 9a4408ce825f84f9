import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';

import { formatCount } from '../text/format-count';
import type { CardState } from './card-state';
import type { StudyPlan } from './create-study-plan';

const MINUTES_PER_HOUR = 60;

/** Returns the wait after the review at `now` that produced `cardState`: "10 min" or "8 days". */
export function formatInterval({ state, intervalDays, dueAt }: CardState, now: Date): string {
  if (state === 'review') return formatCount(Math.round(intervalDays), 'day');
  return `${differenceInMinutes(new Date(dueAt), now)} min`;
}

/** Says when there will be cards again, for a plan that has none at `now`. */
export function describeNextCards({ nextDueTime, hasNewCardsTomorrow }: StudyPlan, now: Date): string {
  if (!nextDueTime) {
    return hasNewCardsTomorrow
      ? 'New cards arrive tomorrow.'
      : 'Nothing is scheduled. Turn on a deck, or allow new cards in Settings.';
  }
  const nextReview = `Your next review is ${formatDueTime(nextDueTime, now)}.`;
  const areNewCardsEarlier = hasNewCardsTomorrow && differenceInCalendarDays(nextDueTime, now) > 1;
  return areNewCardsEarlier ? `${nextReview} New cards arrive tomorrow.` : nextReview;
}

/** Returns "8:00 AM" or "08:00", as the device's locale writes it. */
export function formatTimeOfDay(time: Date): string {
  return time.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

function formatDueTime(dueTime: Date, now: Date): string {
  const dayCount = differenceInCalendarDays(dueTime, now);
  if (dayCount === 0 || differenceInMinutes(dueTime, now) < MINUTES_PER_HOUR) return `at ${formatTimeOfDay(dueTime)}`;
  if (dayCount === 1) return 'tomorrow';
  return `in ${dayCount} days, on ${format(dueTime, 'MMMM d')}`;
}
