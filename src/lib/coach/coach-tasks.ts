import type { StudyCatalog } from '@/lib/study-catalog';
import { compareByDueDate } from '@/lib/tasks/task-status';
import type { CoachTask, CoachTaskFields } from '@/services/api/generated/types.gen';

/** Returns unfinished tasks by due date, then done tasks in their given order. */
export function sortStudentTasks(tasks: readonly CoachTask[]): CoachTask[] {
  const unfinishedTasks = tasks.filter(({ status }) => status !== 'done').sort(compareByDueDate);
  return [...unfinishedTasks, ...tasks.filter(({ status }) => status === 'done')];
}

/** Returns a catalog that holds only the subject and topic of one task. */
export function getTaskCatalog({ subject, topic }: CoachTask): StudyCatalog {
  return {
    subjects: subject ? [subject] : [],
    topicsBySubjectId: new Map(subject && topic ? [[subject.id, [topic]]] : []),
  };
}

/** Counts the `tasks` whose student lacks the subject or topic requested in `fields`. */
export function countUnmatchedTasks(fields: CoachTaskFields, tasks: readonly CoachTask[]): number {
  return tasks.filter(({ subject, topic }) => (fields.subject && !subject) || (fields.topic && !topic)).length;
}
