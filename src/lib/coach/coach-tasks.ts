import type { StudyCatalog } from '@/lib/study-catalog';
import { compareByDueDate } from '@/lib/tasks/task-status';
import type { CoachTask, CoachTaskFields, StudentOverview } from '@/services/api/generated/types.gen';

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

/**
 * Returns the recipient whose subjects are likely to fit the most others: one with the most common exam track and
 * field. A student without a session may have no subjects, and is chosen last.
 */
export function chooseCatalogOwner(recipients: readonly StudentOverview[]): StudentOverview | undefined {
  const candidates = recipients.filter(({ lastSessionEndedAt }) => lastSessionEndedAt !== null);
  const peerCounts = candidates.map(
    ({ examTrack, examField }) =>
      recipients.filter((other) => other.examTrack === examTrack && other.examField === examField).length,
  );
  return candidates[peerCounts.indexOf(Math.max(...peerCounts))] ?? recipients[0];
}
