import type { LocalDate } from '@/lib/local-date';

import { getTaskStatus, type TrackedTask } from './task-status';

const TASK_GROUPS = ['overdue', 'today', 'upcoming', 'undated', 'done'] as const;

export type TaskGroup = (typeof TASK_GROUPS)[number];

export type TaskListItem =
  | { kind: 'group'; key: TaskGroup; taskCount: number }
  | { kind: 'task'; key: string; task: TrackedTask; isFirst: boolean; isLast: boolean };

function getTaskGroup(task: TrackedTask, today: LocalDate): TaskGroup {
  const status = getTaskStatus(task, today);
  if (status !== 'open') return status;
  if (task.dueDate === null) return 'undated';
  return task.dueDate === today ? 'today' : 'upcoming';
}

/** Returns a header and the rows of each group that has tasks. Within a group, `tasks` keep their order. */
export function listTaskItems(tasks: readonly TrackedTask[], today: LocalDate): TaskListItem[] {
  return TASK_GROUPS.flatMap((group): TaskListItem[] => {
    const taskItems = tasks
      .filter((task) => getTaskGroup(task, today) === group)
      .map((task, index, { length }): TaskListItem => ({
        kind: 'task',
        key: task.id,
        task,
        isFirst: index === 0,
        isLast: index === length - 1,
      }));
    return taskItems.length === 0 ? [] : [{ kind: 'group', key: group, taskCount: taskItems.length }, ...taskItems];
  });
}
