import { getDayOfYear } from 'date-fns/getDayOfYear';
import { startOfWeek } from 'date-fns/startOfWeek';

const DAYS_PER_WEEK = 7;

/**
 * Returns the Lord's Day of the most recent Sunday, counted from the first Sunday of that Sunday's year.
 * Sundays past `lordsDayCount` repeat the last one.
 */
export function getCurrentLordsDay(now: Date, lordsDayCount: number): number {
  const sunday = startOfWeek(now, { weekStartsOn: 0 });
  return Math.min(Math.ceil(getDayOfYear(sunday) / DAYS_PER_WEEK), lordsDayCount);
}
