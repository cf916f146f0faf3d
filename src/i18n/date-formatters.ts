import { getDay, getHours, getMinutes, parseISO, type Day } from 'date-fns';

import { countDaysBetween, type LocalDate } from '@/lib/local-date';

import type { StringKey, Translate } from './translate';

const WEEKDAY_NAMES = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'] as const;

const NEARBY_DAY_KEYS: Record<number, StringKey> = {
  [-1]: 'common.yesterday',
  0: 'common.today',
  1: 'common.tomorrow',
};

const DATE_STYLES = {
  month: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export type DateFormatters = {
  formatDate: (date: LocalDate, style: DateStyle) => string;
  /** Returns Today, Yesterday or Tomorrow, else the date, with its year if that is not the year of `today`. */
  formatDay: (date: LocalDate, today: LocalDate) => string;
  formatWeekday: (date: LocalDate, width: 'short' | 'narrow') => string;
  formatTime: (instantMs: number) => string;
};

/** An `Intl` formatter keeps the time zone it was created in, so these use UTC and receive the local date or time as UTC. */
export function createDateFormatters(
  t: Translate,
  deviceLocale: string,
  uses24HourClock: boolean | null,
): DateFormatters {
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
  const hourCycleOption = uses24HourClock === null ? {} : ({ hourCycle: uses24HourClock ? 'h23' : 'h12' } as const);
  const timeFormat = new Intl.DateTimeFormat(deviceLocale, {
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    timeZone: 'UTC',
    ...hourCycleOption,
  });

  function formatDate(date: LocalDate, style: DateStyle): string {
    dateFormats[style] ??= new Intl.DateTimeFormat(deviceLocale, { ...DATE_STYLES[style], timeZone: 'UTC' });
    return dateFormats[style].format(Date.parse(date));
  }

  return {
    formatDate,
    formatDay(date, today) {
      const nearbyDayKey = NEARBY_DAY_KEYS[countDaysBetween(today, date)];
      if (nearbyDayKey) return t(nearbyDayKey);
      return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'dayMonthYear');
    },
    formatWeekday: (date, width) => t(`common.weekdays.${width}.${WEEKDAY_NAMES[getDay(parseISO(date)) as Day]}`),
    formatTime: (instantMs) => timeFormat.format(Date.UTC(2000, 0, 1, getHours(instantMs), getMinutes(instantMs))),
  };
}
