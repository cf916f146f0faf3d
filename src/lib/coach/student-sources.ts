import { DailyTotals } from '@/lib/daily-totals';
import type { StatsSource } from '@/lib/stats/lifetime-stats';
import type { StudyCatalog } from '@/lib/study-catalog';
import type { TotalsByKey } from '@/lib/study-totals';
import { listSubjectProgress, type StoredCatalog } from '@/lib/subjects/topic-progress';
import type { KeyedTotals, LinkedStudentDetail } from '@/services/api/generated/types.gen';

function toTotalsByKey(keyedTotals: readonly KeyedTotals[]): TotalsByKey {
  return new Map(keyedTotals.map(({ key, ...totals }) => [key, totals]));
}

export function toStatsSource(student: LinkedStudentDetail): StatsSource {
  const { subjects, topics, examTrack, today } = student;
  const history = {
    totalsByDate: DailyTotals.fromEntries(toTotalsByKey(student.totalsByDate)),
    goalHistory: student.goalRevisions,
  };
  return { subjects, topics, examTrack, today, history, totalsByTopicId: toTotalsByKey(student.totalsByTopic) };
}

/** Returns the subjects and topics that are not deleted, in the student's order. */
export function toStudyCatalog(catalog: StoredCatalog): StudyCatalog {
  const entries = listSubjectProgress(catalog, new Map());
  return {
    subjects: entries.map(({ subject }) => subject),
    topicsBySubjectId: new Map(entries.map(({ subject, topics }) => [subject.id, topics.map(({ topic }) => topic)])),
  };
}
