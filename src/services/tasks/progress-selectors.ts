import type { LocalDate } from '@/lib/local-date';
import { memoizeByIdentity } from '@/lib/memoize';
import type { QuestionEntry } from '@/lib/records';
import { countSolvedQuestions, isTargetReached } from '@/lib/tasks/task-progress';
import { getTaskStatus, type TaskSummary, type TrackedTask } from '@/lib/tasks/task-status';
import type { AccountState } from '@/services/storage/account-state';
import type { Partition, Table } from '@/services/storage/table';

import { selectOpenTasks } from './task-selectors';

const getPartitionCounter = memoizeByIdentity((partition: Partition<QuestionEntry>) => {
  const entries = Object.values(partition)
    .map(({ record }) => record)
    .filter(({ deletedAt }) => deletedAt === null);
  return {
    lastCreatedAt: entries.reduce((latest, { createdAt }) => (createdAt > latest ? createdAt : latest), ''),
    getProgress: memoizeByIdentity((task: TrackedTask) => ({ solvedCount: countSolvedQuestions(task, entries) })),
  };
});

/** Skips the partitions that precede a task; after a write, only the changed partition is summed again. */
const getTableCounter = memoizeByIdentity((table: Table<QuestionEntry>) => {
  const partitionCounters = Object.values(table).map(getPartitionCounter);
  return memoizeByIdentity((task: TrackedTask) => ({
    solvedCount: partitionCounters
      .filter(({ lastCreatedAt }) => lastCreatedAt >= task.createdAt)
      .reduce((sum, { getProgress }) => sum + getProgress(task).solvedCount, 0),
  }));
});

function selectSolvedCount({ tables }: AccountState, task: TrackedTask): number {
  return task.targetQuestionCount === null ? 0 : getTableCounter(tables.questionEntries)(task).solvedCount;
}

export function selectTaskSummary(state: AccountState, task: TrackedTask, today: LocalDate): TaskSummary {
  return { ...task, status: getTaskStatus(task, today), solvedCount: selectSolvedCount(state, task) };
}

/** Returns the open tasks whose question target is reached. */
export function selectTasksAtTarget(state: AccountState): TrackedTask[] {
  return selectOpenTasks(state).filter((task) => isTargetReached(task, selectSolvedCount(state, task)));
}
