import type { TrackedTask } from '@/lib/tasks/task-status';
import type { Services } from '@/services/create-services';

import type { TaskValues } from './task-schema';

/** Creates or replaces one of the student's own tasks. */
export function saveOwnTask({ records, store }: Services, taskId: string, { target, ...fields }: TaskValues): void {
  records.saveRecord('tasks', taskId, {
    ...fields,
    subjectId: target?.subjectId ?? null,
    topicId: target?.topicId ?? null,
    createdBy: store.getAccountId(),
    coachName: null,
  });
}

/** Writes only the completion, so that it never conflicts with a coach's edit of the task. */
export function setTaskDone({ records }: Services, taskId: string, isDone: boolean): void {
  // Server time, because progress compares `doneAt` with the `createdAt` of entries.
  const doneAt = isDone ? new Date(records.getServerNowMs()).toISOString() : null;
  records.saveRecord('taskCompletions', taskId, { doneAt });
}

/** Undoes `setTaskDone`. It restores the earlier `doneAt`, at which the task's progress ends. */
export function restoreTaskCompletion({ records }: Services, { id, doneAt }: TrackedTask): void {
  records.saveRecord('taskCompletions', id, { doneAt });
}
