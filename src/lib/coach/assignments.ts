import type { TaskSummary } from '@/lib/tasks/task-status';
import type { CoachTask, CoachTaskStatus } from '@/services/api/generated/types.gen';

import { compareNames } from './student-summaries';

const STATUSES_BY_URGENCY: readonly CoachTaskStatus[] = ['overdue', 'open', 'done'];

/** The copies of one task, one for each recipient. */
export type Assignment = {
  id: string;
  /** Supplies the shared fields. It is the copy with the most complete subject and topic, which a recipient may lack. */
  template: CoachTask;
  tasks: readonly CoachTask[];
};

/** One request gives every copy the same timestamps, so a copy that is edited separately gets a different `id`. */
export function toAssignment(task: CoachTask): Assignment {
  return { id: [task.createdAt, task.updatedAt, task.dueDate, task.title].join('/'), template: task, tasks: [task] };
}

function countCatalogFields({ subject, topic }: CoachTask): number {
  return [subject, topic].filter((field) => field !== null).length;
}

/** Keeps the order of `tasks`. */
export function groupAssignments(tasks: readonly CoachTask[]): Assignment[] {
  const assignmentsById = new Map<string, Assignment>();
  for (const task of tasks) {
    const { id } = toAssignment(task);
    const { template, tasks: previousTasks } = assignmentsById.get(id) ?? { template: task, tasks: [] };
    assignmentsById.set(id, {
      id,
      template: countCatalogFields(task) > countCatalogFields(template) ? task : template,
      tasks: [...previousTasks, task],
    });
  }
  return [...assignmentsById.values()];
}

/**
 * Removes the oldest assignment of `tasks` (newest first), since the next page may hold more of its copies.
 * A page is as large as the largest assignment, so one that fills all of `tasks` is complete.
 */
export function dropPartialAssignment(tasks: readonly CoachTask[]): readonly CoachTask[] {
  const oldestCreatedAt = tasks.at(-1)?.createdAt;
  const newerTasks = tasks.filter(({ createdAt }) => createdAt !== oldestCreatedAt);
  return newerTasks.length > 0 ? newerTasks : tasks;
}

export function countDoneTasks({ tasks }: Assignment): number {
  return tasks.filter(({ status }) => status === 'done').length;
}

/** Returns overdue, then open, then done tasks, each by student name. */
export function sortRecipientTasks({ tasks }: Assignment): CoachTask[] {
  return [...tasks].sort(
    (left, right) =>
      STATUSES_BY_URGENCY.indexOf(left.status) - STATUSES_BY_URGENCY.indexOf(right.status) ||
      compareNames(left.studentName, right.studentName),
  );
}

/** Returns the shared fields with the most urgent status, and without the progress of any one recipient. */
export function summarizeAssignment({ template, tasks }: Assignment): TaskSummary {
  const status = STATUSES_BY_URGENCY.find((value) => tasks.some((task) => task.status === value)) ?? template.status;
  return { ...template, status, doneAt: null, targetQuestionCount: null };
}
