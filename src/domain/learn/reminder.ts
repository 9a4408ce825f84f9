import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { set } from 'date-fns/set';

import { formatCount } from '../text/format-count';
import type { CardState } from './card-state';
import { getAvailableTime } from './schedule-review';

/** iOS keeps at most 64 pending notifications. */
export const REMINDER_WINDOW_DAYS = 30;

export interface Reminder {
  time: Date;
  title: string;
  body: string;
}

interface ReminderInput {
  /** The started cards of the enabled decks. */
  startedCards: CardState[];
  /** "HH:MM" */
  reminderTime: string;
  /** No second reminder is planned for the local day of this time. */
  lastDeliveryTime?: Date;
  now: Date;
}

/**
 * Returns the reminders to deliver if no card is reviewed after `now`: at most one a day, on days when a card is due
 * by `reminderTime`. The window starts on the first day with a due card, however distant.
 */
export function planReminders({ startedCards, reminderTime, lastDeliveryTime, now }: ReminderInput): Reminder[] {
  if (startedCards.length === 0) return [];
  const availableTimes = startedCards.map(getAvailableTime);
  const firstDay = max([now, min(availableTimes)]);

  return Array.from({ length: REMINDER_WINDOW_DAYS }, (_, index) =>
    setTimeOfDay(addDays(firstDay, index), reminderTime),
  )
    .filter((time) => time > now && !(lastDeliveryTime && isSameDay(time, lastDeliveryTime)))
    .map((time) => ({ time, dueCount: availableTimes.filter((available) => available <= time).length }))
    .filter(({ dueCount }) => dueCount > 0)
    .map(({ time, dueCount }) => ({
      time,
      title: 'Time to review',
      body: `${formatCount(dueCount, 'catechism card is', 'catechism cards are')} due.`,
    }));
}

/** Returns the local time `timeOfDay` ("HH:MM") on the day of `date`. */
export function setTimeOfDay(date: Date, timeOfDay: string): Date {
  const [hours, minutes] = timeOfDay.split(':').map(Number);
  return set(date, { hours, minutes, seconds: 0, milliseconds: 0 });
}

/** Returns the local time of `date` as "HH:MM". */
export function getTimeOfDay(date: Date): string {
  return format(date, 'HH:mm');
}
