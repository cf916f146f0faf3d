import { toLocalDate } from '@/lib/local-date';
import type { QuestionEntry } from '@/lib/records';

import type { TrackedTask } from './task-status';

/**
 * Sums the questions solved in the task's topic, else its subject, else any subject, from its creation until
 * it is done. An entry that is backdated to a day before the task does not count.
 */
export function countSolvedQuestions(task: TrackedTask, entries: readonly QuestionEntry[]): number {
  const { subjectId, topicId, createdAt, doneAt } = task;
  const startDate = toLocalDate(Date.parse(createdAt));
  return entries
    .filter((entry) => entry.createdAt >= createdAt && entry.date >= startDate)
    .filter((entry) => subjectId === null || entry.subjectId === subjectId)
    .filter((entry) => topicId === null || entry.topicId === topicId)
    .filter((entry) => doneAt === null || (entry.createdAt <= doneAt && entry.date <= toLocalDate(Date.parse(doneAt))))
    .reduce((sum, entry) => sum + entry.solved, 0);
}

export function isTargetReached({ targetQuestionCount }: TrackedTask, solvedCount: number): boolean {
  return targetQuestionCount !== null && solvedCount >= targetQuestionCount;
}
