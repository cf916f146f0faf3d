import { secondsToMinutes } from 'date-fns';
import { and, between, eq, lte, max } from 'drizzle-orm';

import type { AppContext } from '../../context.js';
import { dailyStats } from '../../db/schema/index.js';
import { getLocalDate, shiftDate } from '../../lib/dates.js';
import { getAccount } from '../account/store.js';
import type { DailyStatsReport, DateRange } from './schemas.js';

/** Today counts once its goal is met; until then the streak ends yesterday. `days` must cover both dates. */
export function getCurrentStreak(days: { date: string; streakLength: number }[], today: string): number {
  const yesterday = shiftDate(today, -1);
  const recentDays = days.filter(({ date }) => date === today || date === yesterday);
  return Math.max(0, ...recentDays.map((day) => day.streakLength));
}

export async function getDailyStatsReport(
  { database, clock }: AppContext,
  ownerId: string,
  { from, to }: DateRange,
): Promise<DailyStatsReport> {
  const { timezone } = await getAccount(database, ownerId);
  const today = getLocalDate(clock.now(), timezone);
  const { date, workSeconds, solved, correct, streakLength } = dailyStats;
  const matchesOwner = eq(dailyStats.ownerId, ownerId);

  const cachedDays = await database
    .select({ date, workSeconds, solved, correct, streakLength })
    .from(dailyStats)
    .where(and(matchesOwner, between(date, from, to)))
    .orderBy(date);
  const recentDays = await database
    .select({ date, streakLength })
    .from(dailyStats)
    .where(and(matchesOwner, between(date, shiftDate(today, -1), today)));
  const [lifetime] = await database
    .select({ bestStreak: max(streakLength) })
    .from(dailyStats)
    .where(and(matchesOwner, lte(date, today)));

  const days = cachedDays.map((day) => ({
    date: day.date,
    minutes: secondsToMinutes(day.workSeconds),
    questions: day.solved,
    correct: day.correct,
    goalMet: day.streakLength > 0,
  }));
  return {
    days: days.filter((day) => day.minutes > 0 || day.questions > 0),
    today,
    streak: getCurrentStreak(recentDays, today),
    bestStreak: lifetime?.bestStreak ?? 0,
  };
}
