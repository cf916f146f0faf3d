import type { DailyTotals } from './daily-totals';
import { getGoalOn, isGoalMet, type GoalHistory } from './goals';
import { shiftDate, type LocalDate } from './local-date';
import { memoizeByIdentity } from './memoize';
import type { TotalsByKey } from './study-totals';

export type StudyHistory = { totalsByDate: DailyTotals; goalHistory: GoalHistory };

/** Consecutive goal days within one month. `precedingDate` is the day before the first. */
type GoalRun = { dayCount: number; precedingDate: LocalDate };

function findGoalRuns(month: TotalsByKey, goalHistory: GoalHistory): Map<LocalDate, GoalRun> {
  const goalDates = [...month]
    .filter(([date, totals]) => isGoalMet(totals, getGoalOn(goalHistory, date)))
    .map(([date]) => date);
  const runsByEndDate = new Map<LocalDate, GoalRun>();
  for (const date of goalDates.sort()) {
    const previousDate = shiftDate(date, -1);
    const { dayCount, precedingDate } = runsByEndDate.get(previousDate) ?? { dayCount: 0, precedingDate: previousDate };
    runsByEndDate.set(date, { dayCount: dayCount + 1, precedingDate });
  }
  return runsByEndDate;
}

// The streak is recounted after every counter tap, which changes only one month.
const getRunFinder = memoizeByIdentity((goalHistory: GoalHistory) =>
  memoizeByIdentity((month: TotalsByKey) => findGoalRuns(month, goalHistory)),
);

function getRunEndingOn({ totalsByDate, goalHistory }: StudyHistory, date: LocalDate): GoalRun | undefined {
  return getRunFinder(goalHistory)(totalsByDate.getMonthOf(date)).get(date);
}

export function isGoalMetOn(history: StudyHistory, date: LocalDate): boolean {
  return getRunEndingOn(history, date) !== undefined;
}

/** Counts consecutive goal days up to `today`, or up to yesterday while today's goal is open. */
export function getCurrentStreak(history: StudyHistory, today: LocalDate): number {
  let run = getRunEndingOn(history, today) ?? getRunEndingOn(history, shiftDate(today, -1));
  let streak = 0;
  while (run) {
    streak += run.dayCount;
    run = getRunEndingOn(history, run.precedingDate);
  }
  return streak;
}

/** Returns the longest run of goal days up to `today`. */
export function getBestStreak(history: StudyHistory, today: LocalDate): number {
  const streaksByEndDate = new Map<LocalDate, number>();
  for (const date of history.totalsByDate.keys().sort()) {
    const run = getRunEndingOn(history, date);
    if (run && date <= today) streaksByEndDate.set(date, run.dayCount + (streaksByEndDate.get(run.precedingDate) ?? 0));
  }
  return Math.max(0, ...streaksByEndDate.values());
}
