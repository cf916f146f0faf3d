import { tz } from '@date-fns/tz';
import { format } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';

/** Returns the `YYYY-MM-DD` date of `instant` in the IANA zone `timezone`. */
export function getLocalDate(instant: Date, timezone: string): string {
  return format(instant, 'yyyy-MM-dd', { in: tz(timezone) });
}

/** Returns the `YYYY-MM-DD` date `dayCount` days after `date`; a negative `dayCount` goes back. */
export function shiftDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

export function isKnownTimezone(timezone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: timezone });
    return true;
  } catch {
    return false;
  }
}
