import { getGoalOn, isGoalMet, type GoalHistory } from './goals';
import { getPreviousDate, type LocalDate } from './local-date';
import type { TotalsByKey } from './study-totals';

export type StudyHistory = { totalsByDate: TotalsByKey; goalHistory: GoalHistory };

export function isGoalMetOn({ totalsByDate, goalHistory }: StudyHistory, date: LocalDate): boolean {
  const totals = totalsByDate.get(date);
  return totals !== undefined && isGoalMet(totals, getGoalOn(goalHistory, date));
}

/** Counts consecutive goal days up to `today`, or up to yesterday while today's goal is open. */
export function getCurrentStreak(history: StudyHistory, today: LocalDate): number {
  let date = isGoalMetOn(history, today) ? today : getPreviousDate(today);
  let streak = 0;
  while (isGoalMetOn(history, date)) {
    streak += 1;
    date = getPreviousDate(date);
  }
  return streak;
}

/** Returns the longest run of goal days up to `today`. */
export function getBestStreak(history: StudyHistory, today: LocalDate): number {
  const goalDates = [...history.totalsByDate.keys()].filter((date) => date <= today && isGoalMetOn(history, date));
  const streakByEndDate = new Map<LocalDate, number>();
  for (const date of goalDates.sort()) {
    streakByEndDate.set(date, (streakByEndDate.get(getPreviousDate(date)) ?? 0) + 1);
  }
  return Math.max(0, ...streakByEndDate.values());
}
