import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { string } from 'yup';

const ZONED_TIME_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:?\d\d)$/;

/** An ISO 8601 time with a zone, cast to UTC with milliseconds so that timestamps compare as strings. */
export const timestampSchema = string()
  .transform((value: unknown) => (isTimestamp(value) ? parseISO(value).toISOString() : value))
  .test({
    message: '${path} must be a date and time such as 2027-01-13T09:00:00Z',
    skipAbsent: true,
    test: isTimestamp,
  });

export function compareTimestamps(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

/** Returns the local date: "Jan 13, 2027". */
export function formatDate(time: Date | string): string {
  return format(time, 'MMM d, yyyy');
}

function isTimestamp(value: unknown): value is string {
  return typeof value === 'string' && ZONED_TIME_PATTERN.test(value) && isValid(parseISO(value));
}
