import { and, eq, gte, sql } from 'drizzle-orm';

import type { Transaction } from '../../db/database.js';
import { dailyStats } from '../../db/schema/index.js';
import { countDaysBetween, shiftDate } from '../../lib/dates.js';
import { isGoalMet, listGoalRevisions, type Goal } from './goals.js';

type CachedDay = Omit<typeof dailyStats.$inferSelect, 'ownerId'>;
type DayTotals = Omit<CachedDay, 'goalMet' | 'streakLength'>;

/** Returns one row for each of `dates`. Seconds are summed before they are rounded down to minutes. */
async function sumDays(transaction: Transaction, ownerId: string, dates: string[]): Promise<DayTotals[]> {
  const { rows } = await transaction.execute<DayTotals>(sql`
    select
      day::text as date, focus.seconds::float8 as "workSeconds", (focus.seconds / 60)::float8 as minutes,
      answers.questions::float8, answers.correct::float8
    from unnest(${sql.param(dates)}::date[]) as day,
    lateral (
      select coalesce(sum(work_seconds), 0) as seconds
      from focus_sessions
      where owner_id = ${ownerId} and local_date = day and deleted_at is null
    ) as focus,
    lateral (
      select coalesce(sum(solved), 0) as questions, coalesce(sum(correct), 0) as correct
      from (
        select solved, correct
        from question_entries
        where owner_id = ${ownerId} and date = day and deleted_at is null
        union all
        select solved, correct
        from mock_exams, jsonb_to_recordset(sections) as (solved integer, correct integer)
        where owner_id = ${ownerId} and date = day and deleted_at is null
      ) as counts
    ) as answers`);
  return rows;
}

/** Returns the cached days from `startDate` on, or all of them without it. */
function selectCachedDays(transaction: Transaction, ownerId: string, startDate?: string): Promise<CachedDay[]> {
  return transaction
    .select()
    .from(dailyStats)
    .where(and(eq(dailyStats.ownerId, ownerId), startDate === undefined ? undefined : gte(dailyStats.date, startDate)));
}

/** Adds `goalMet` and `streakLength` to `days`, continuing the streak of `precedingDay`. */
function evaluateDays(days: DayTotals[], goals: Goal[], precedingDay: CachedDay | undefined): CachedDay[] {
  const evaluatedDays: CachedDay[] = [];
  for (const day of days.toSorted((left, right) => (left.date < right.date ? -1 : 1))) {
    const previousDay = evaluatedDays.at(-1) ?? precedingDay;
    const previousStreak =
      previousDay && countDaysBetween(previousDay.date, day.date) === 1 ? previousDay.streakLength : 0;
    const goalMet = isGoalMet(day, goals);
    evaluatedDays.push({ ...day, goalMet, streakLength: goalMet ? previousStreak + 1 : 0 });
  }
  return evaluatedDays;
}

async function upsertCachedDays(transaction: Transaction, ownerId: string, days: CachedDay[]): Promise<void> {
  await transaction.execute(sql`
    insert into daily_stats (owner_id, date, work_seconds, minutes, questions, correct, goal_met, streak_length)
    select ${ownerId}, * from json_to_recordset(${JSON.stringify(days)}) as (
      date date, "workSeconds" bigint, minutes bigint, questions bigint, correct bigint,
      "goalMet" boolean, "streakLength" integer
    )
    on conflict (owner_id, date) do update
    set (work_seconds, minutes, questions, correct, goal_met, streak_length) = (
      excluded.work_seconds, excluded.minutes, excluded.questions, excluded.correct,
      excluded.goal_met, excluded.streak_length
    )`);
}

/**
 * Recomputes the totals of `changedDates` and the streaks from the earliest of them on,
 * so a write for today costs the same with any amount of history. A goal change re-evaluates every day.
 */
export async function refreshDailyStats(
  transaction: Transaction,
  ownerId: string,
  changedDates: string[],
  hasGoalChanged: boolean,
): Promise<void> {
  const [earliestDate] = changedDates.toSorted();
  if (earliestDate === undefined && !hasGoalChanged) {
    return;
  }
  const precedingDate = earliestDate === undefined || hasGoalChanged ? undefined : shiftDate(earliestDate, -1);
  const cachedDays = await selectCachedDays(transaction, ownerId, precedingDate);
  const precedingDay = cachedDays.find((day) => day.date === precedingDate);

  const changedDateSet = new Set(changedDates);
  const unchangedDays = cachedDays.filter((day) => day !== precedingDay && !changedDateSet.has(day.date));
  const changedDays = await sumDays(transaction, ownerId, changedDates);
  const goals = await listGoalRevisions(transaction, ownerId);
  const evaluatedDays = evaluateDays([...unchangedDays, ...changedDays], goals, precedingDay);

  const cachedStreaks = new Map(unchangedDays.map((day) => [day.date, day.streakLength]));
  const outdatedDays = evaluatedDays.filter((day) => day.streakLength !== cachedStreaks.get(day.date));
  await upsertCachedDays(transaction, ownerId, outdatedDays);
}
