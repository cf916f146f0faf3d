import type { LocalDate } from './local-date';
import { getMinutes, type StudyTotals } from './study-totals';

export type DailyGoal = { dailyMinutesGoal: number; dailyQuestionsGoal: number };

/** Goal revisions, newest `effectiveDate` first. */
export type GoalHistory = readonly (DailyGoal & { effectiveDate: LocalDate })[];

type GoalTotals = Pick<StudyTotals, 'workSeconds' | 'solved'>;

/** Returns the goal in force on `date`. Dates before the first revision use the first; null if there is none. */
export function getGoalOn(goalHistory: GoalHistory, date: LocalDate): DailyGoal | null {
  return goalHistory.find((revision) => revision.effectiveDate <= date) ?? goalHistory.at(-1) ?? null;
}

export function isGoalMet(totals: GoalTotals, goal: DailyGoal | null): boolean {
  return goal !== null && getMinutes(totals) >= goal.dailyMinutesGoal && totals.solved >= goal.dailyQuestionsGoal;
}

/** Returns `value` ÷ `target` within 0..1. A `target` of 0 is full as soon as `value` is positive. */
export function getProgressRatio(value: number, target: number): number {
  return value <= 0 ? 0 : Math.min(1, value / target);
}
