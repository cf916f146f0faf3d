import { lightFormat, parseISO } from 'date-fns';

/** No time zone changes its offset on this date, so every time of day exists on it. */
const REFERENCE_DATE = '2024-01-15';

/** Converts `HH:mm` to a date with that local time, for a time picker or a formatter. */
export function parseTimeOfDay(time: string): Date {
  return parseISO(`${REFERENCE_DATE}T${time}`);
}

/** Returns the local time of `date` as `HH:mm`. */
export function toTimeOfDay(date: Date): string {
  return lightFormat(date, 'HH:mm');
}
