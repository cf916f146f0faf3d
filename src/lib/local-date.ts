import { addDays, differenceInCalendarDays, formatISO, parseISO, startOfISOWeek } from 'date-fns';

/** A calendar date as `YYYY-MM-DD`. String order equals date order. */
export type LocalDate = string;

export const DAYS_PER_WEEK = 7;

/** Returns the date of `instant` in the device's time zone. */
export function toLocalDate(instant: Date | number): LocalDate {
  return formatISO(instant, { representation: 'date' });
}

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseISO(date), dayCount));
}

const previousDates = new Map<LocalDate, LocalDate>();

/** Cached, because the streak is recounted day by day after every counter tap. */
export function getPreviousDate(date: LocalDate): LocalDate {
  let previousDate = previousDates.get(date);
  if (previousDate === undefined) {
    previousDate = shiftDate(date, -1);
    previousDates.set(date, previousDate);
  }
  return previousDate;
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
