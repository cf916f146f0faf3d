import { secondsToMinutes } from 'date-fns';
import { and, eq, isNull } from 'drizzle-orm';

import type { QueryExecutor } from '../../db/database.js';
import { goalRevisions } from '../../db/schema/index.js';
import type { Totals } from './totals.js';

export type Goal = { effectiveDate: string; dailyMinutesGoal: number; dailyQuestionsGoal: number };

/** Returns the owner's goals, oldest first. */
export function listGoalRevisions(executor: QueryExecutor, ownerId: string): Promise<Goal[]> {
  const { effectiveDate, dailyMinutesGoal, dailyQuestionsGoal } = goalRevisions;
  return executor
    .select({ effectiveDate, dailyMinutesGoal, dailyQuestionsGoal })
    .from(goalRevisions)
    .where(and(eq(goalRevisions.ownerId, ownerId), isNull(goalRevisions.deletedAt)))
    .orderBy(effectiveDate, goalRevisions.updatedAt, goalRevisions.id);
}

/** Judges `totals` by the goal in force on `date`; days before the first of the sorted `goals` use the first. */
export function isGoalMet(date: string, { workSeconds, solved }: Totals, goals: Goal[]): boolean {
  const goal = goals.findLast(({ effectiveDate }) => effectiveDate <= date) ?? goals[0];
  return (
    goal !== undefined && secondsToMinutes(workSeconds) >= goal.dailyMinutesGoal && solved >= goal.dailyQuestionsGoal
  );
}
