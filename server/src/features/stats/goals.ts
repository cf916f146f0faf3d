import { and, eq, isNull } from 'drizzle-orm';

import type { QueryExecutor } from '../../db/database.js';
import { goalRevisions } from '../../db/schema/index.js';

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

/** Judges `day` by the goal in force on its date; days before the first of the sorted `goals` use the first. */
export function isGoalMet(day: { date: string; minutes: number; questions: number }, goals: Goal[]): boolean {
  const goal = goals.findLast(({ effectiveDate }) => effectiveDate <= day.date) ?? goals[0];
  return goal !== undefined && day.minutes >= goal.dailyMinutesGoal && day.questions >= goal.dailyQuestionsGoal;
}
