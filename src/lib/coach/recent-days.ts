import { listWeekDates } from '@/lib/local-date';
import { getMinutes } from '@/lib/study-totals';
import type { StudentDay, StudentOverview } from '@/services/api/generated/types.gen';

export type WeekFigures = {
  minutes: number;
  questionCount: number;
  /** Monday to Sunday; 0 for a future day. */
  dailyMinutes: readonly number[];
};

export function sumDayMinutes(days: readonly StudentDay[]): number {
  return getMinutes({ workSeconds: days.reduce((sum, day) => sum + day.workSeconds, 0) });
}

/** Covers the calendar week of the student's `today`, so the figures equal those on the student's Stats tab. */
export function getWeekFigures({ recentDays, today }: StudentOverview): WeekFigures {
  const dates = listWeekDates(today);
  const days = recentDays.filter(({ date }) => dates.includes(date));
  return {
    minutes: sumDayMinutes(days),
    questionCount: days.reduce((sum, day) => sum + day.solved, 0),
    dailyMinutes: dates.map((date) => sumDayMinutes(days.filter((day) => day.date === date))),
  };
}
