import { memoizeByIdentity } from '@/lib/memoize';
import type { StudyTarget, Task, TaskCompletion } from '@/lib/records';
import { compareByDueDate, type TrackedTask } from '@/lib/tasks/task-status';
import { SIGNED_OUT_STATE, type AccountState } from '@/services/storage/account-state';
import { createNewestRecordLister } from '@/services/storage/newest-records';
import { selectRecord } from '@/services/storage/record-selectors';
import type { Table } from '@/services/storage/table';

const NO_COMPLETION = { doneAt: null };

const joinCompletion = memoizeByIdentity((task: Task) =>
  memoizeByIdentity(({ doneAt }: Pick<TaskCompletion, 'doneAt'>): TrackedTask => ({ ...task, doneAt })),
);

/** Returns the same object until the task or its completion changes; undefined if the task is missing or deleted. */
export function selectTask(state: AccountState, taskId: string | null): TrackedTask | undefined {
  const task = selectRecord(state, 'tasks', taskId);
  if (task?.deletedAt !== null) return undefined;
  const completion = selectRecord(state, 'taskCompletions', taskId);
  return joinCompletion(task)(completion?.deletedAt === null ? completion : NO_COMPLETION);
}

/** Returns the ids of the rows of `table` that `otherTable` lacks or holds in another version. */
function listUnsharedIds(table: Table, otherTable: Table): string[] {
  return Object.keys(table)
    .filter((key) => table[key] !== otherTable[key])
    .flatMap((key) => Object.keys(table[key] ?? {}).filter((id) => table[key]?.[id] !== otherTable[key]?.[id]));
}

function listChangedIds(table: Table, previousTable: Table): string[] {
  if (table === previousTable) return [];
  return [...listUnsharedIds(table, previousTable), ...listUnsharedIds(previousTable, table)];
}

/** The selector revisits only the tasks that changed since its last call, since most tasks are long done. */
function createOpenTasksSelector(): (state: AccountState) => readonly TrackedTask[] {
  let previousTables = SIGNED_OUT_STATE.tables;
  let openTasks: TrackedTask[] = [];

  return (state) => {
    const changedIds = new Set([
      ...listChangedIds(state.tables.tasks, previousTables.tasks),
      ...listChangedIds(state.tables.taskCompletions, previousTables.taskCompletions),
    ]);
    previousTables = state.tables;
    if (changedIds.size === 0) return openTasks;

    const changedTasks = [...changedIds].flatMap((id) => selectTask(state, id) ?? []);
    openTasks = [...openTasks.filter(({ id }) => !changedIds.has(id)), ...changedTasks]
      .filter(({ doneAt }) => doneAt === null)
      .sort(compareByDueDate);
    return openTasks;
  };
}

/** Returns the tasks that are not done, by due date. */
export const selectOpenTasks = createOpenTasksSelector();

const listNewestCompletions = createNewestRecordLister((completion: TaskCompletion) => completion.doneAt);

/** Returns the `limit` tasks that were completed last. */
export function selectDoneTasks(state: AccountState, limit: number): TrackedTask[] {
  const hasTask = ({ id }: TaskCompletion): boolean => selectTask(state, id) !== undefined;
  const completions = listNewestCompletions(state.tables.taskCompletions, limit, hasTask);
  return completions.flatMap(({ id }) => selectTask(state, id) ?? []);
}

/** Returns the task's subject and topic without deleted ones; undefined if no subject remains. */
export function selectTaskTarget(state: AccountState, { subjectId, topicId }: Task): StudyTarget | undefined {
  if (subjectId === null || selectRecord(state, 'subjects', subjectId)?.deletedAt !== null) return undefined;
  return { subjectId, topicId: selectRecord(state, 'topics', topicId)?.deletedAt === null ? topicId : null };
}
