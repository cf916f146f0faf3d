import { and, eq, gte } from 'drizzle-orm';

import { buildBulkUpsert } from '../../db/bulk-insert.js';
import type { Transaction } from '../../db/database.js';
import { dailyStats } from '../../db/schema/index.js';
import { countDaysBetween, shiftDate } from '../../lib/dates.js';
import { MIN_DATE } from '../../lib/field-schemas.js';
import { isGoalMet, listGoalRevisions, type Goal } from './goals.js';
import { addTotals, EMPTY_TOTALS, sumChanges, type ActivityChanges } from './totals.js';

type CachedDay = typeof dailyStats.$inferSelect;

/** Returns the first date whose streak length a write can change. The first goal also applies to the days before it. */
function findStartDate(changedDates: string[], changedGoalDates: string[], [firstGoal]: Goal[]): string {
  const hasFirstGoalChanged = changedGoalDates.some((date) => !firstGoal || date <= firstGoal.effectiveDate);
  const [earliestDate = MIN_DATE] = [...changedDates, ...changedGoalDates].sort();
  return hasFirstGoalChanged ? MIN_DATE : earliestDate;
}

async function selectCachedDays(
  transaction: Transaction,
  ownerId: string,
  startDate: string,
): Promise<Map<string, CachedDay>> {
  const days = await transaction
    .select()
    .from(dailyStats)
    .where(and(eq(dailyStats.ownerId, ownerId), gte(dailyStats.date, startDate)));
  return new Map(days.map((day) => [day.date, day]));
}

/**
 * Returns the new state of each day whose totals or streak a write changes. It reads from the earliest changed day or
 * goal on, so a write for today costs the same with any amount of history. The owner's account must be locked.
 */
export async function computeChangedDays(
  transaction: Transaction,
  ownerId: string,
  activityChanges: ActivityChanges,
  changedGoalDates: string[],
): Promise<CachedDay[]> {
  const changesByDate = sumChanges(activityChanges, 'date');
  if (changesByDate.size === 0 && changedGoalDates.length === 0) {
    return [];
  }
  const goals = await listGoalRevisions(transaction, ownerId);
  const startDate = findStartDate([...changesByDate.keys()], changedGoalDates, goals);
  const precedingDate = shiftDate(startDate, -1);
  const cachedDays = await selectCachedDays(transaction, ownerId, precedingDate);
  const dates = [...new Set([...cachedDays.keys(), ...changesByDate.keys()])].filter((date) => date >= startDate);

  const changedDays: CachedDay[] = [];
  let previousDay = cachedDays.get(precedingDate);
  for (const date of dates.sort()) {
    const cachedDay = cachedDays.get(date);
    const totals = addTotals(cachedDay ?? EMPTY_TOTALS, changesByDate.get(date) ?? EMPTY_TOTALS);
    const previousStreak = previousDay && countDaysBetween(previousDay.date, date) === 1 ? previousDay.streakLength : 0;
    const day = { ownerId, date, streakLength: isGoalMet(date, totals, goals) ? previousStreak + 1 : 0, ...totals };
    if (changesByDate.has(date) || day.streakLength !== cachedDay?.streakLength) {
      changedDays.push(day);
    }
    previousDay = day;
  }
  return changedDays;
}

export async function saveCachedDays(transaction: Transaction, days: CachedDay[]): Promise<void> {
  if (days.length > 0) {
    await transaction.execute(buildBulkUpsert(dailyStats, [dailyStats.ownerId, dailyStats.date], days));
  }
}
