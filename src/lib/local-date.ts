import { differenceInCalendarDays, formatISO, parseISO, startOfISOWeek } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';

/** A calendar date as `YYYY-MM-DD`. String order equals date order. */
export type LocalDate = string;

export const DAYS_PER_WEEK = 7;

/** Returns the date of `instant` in the device's time zone. */
export function toLocalDate(instant: Date | number): LocalDate {
  return formatISO(instant, { representation: 'date' });
}

/** Counts in UTC, where every day has 24 hours; this is several times faster than parsing into local time. */
export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** Returns the days from `startDate` to `endDate`; negative if `endDate` is earlier. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Returns the Monday of the week that holds `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return toLocalDate(startOfISOWeek(parseISO(date)));
}

/** Returns Monday to Sunday of the week that holds `date`. */
export function listWeekDates(date: LocalDate): LocalDate[] {
  const weekStart = getWeekStart(date);
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => shiftDate(weekStart, dayIndex));
}
