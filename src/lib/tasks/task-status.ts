import type { LocalDate } from '@/lib/local-date';
import type { Task } from '@/lib/records';
import type { CoachTask } from '@/services/api/generated/types.gen';

/** A task joined with its completion. */
export type TrackedTask = Task & { doneAt: string | null };

/** A task with its derived fields. The student's phone computes them; a coach receives them from the server. */
export type TaskSummary = TrackedTask & Pick<CoachTask, 'status' | 'solvedCount'>;

/** Sorts after every valid date. */
const NO_DUE_DATE = '9999-12-31';

export function getTaskStatus({ dueDate, doneAt }: TrackedTask, today: LocalDate): TaskSummary['status'] {
  if (doneAt !== null) return 'done';
  return dueDate !== null && dueDate < today ? 'overdue' : 'open';
}

function getSortKey({ dueDate, createdAt, id }: Task): string {
  return `${dueDate ?? NO_DUE_DATE} ${createdAt} ${id}`;
}

/** Orders by due date with undated tasks last, then by creation time. */
export function compareByDueDate(left: Task, right: Task): number {
  return getSortKey(left) < getSortKey(right) ? -1 : 1;
}
