import { getAccuracy, type QuestionCounts } from '@/lib/question-counts';
import type { Subject, Topic } from '@/lib/records';
import { ZERO_TOTALS, type StudyTotals, type TotalsByKey } from '@/lib/study-totals';

import { compareByOrder } from './ordering';

/** A student's subjects and topics, deleted ones included, in any order. */
export type StoredCatalog = { subjects: readonly Subject[]; topics: readonly Topic[] };

export type TopicStatus = Topic['status'];

export type TopicProgress = {
  topic: Topic;
  /** `topic.status`, except that a not-started topic with a session or an entry is in progress. */
  status: TopicStatus;
  hasActivity: boolean;
  totals: StudyTotals;
};

export type SubjectProgress = { subject: Subject; topics: readonly TopicProgress[] };

export const NEEDS_WORK_THRESHOLDS = { accuracy: 60, questionCount: 20 };

/** Compares the rounded accuracy, so that a topic shown at 60% is never below the threshold. */
export function hasLowAccuracy(counts: QuestionCounts): boolean {
  const accuracy = getAccuracy(counts);
  return accuracy !== null && accuracy < NEEDS_WORK_THRESHOLDS.accuracy;
}

export function needsWork(counts: QuestionCounts): boolean {
  return counts.solved >= NEEDS_WORK_THRESHOLDS.questionCount && hasLowAccuracy(counts);
}

function getTopicProgress(topic: Topic, totalsByTopicId: TotalsByKey): TopicProgress {
  const hasActivity = totalsByTopicId.has(topic.id);
  const status = topic.status === 'not_started' && hasActivity ? 'in_progress' : topic.status;
  return { topic, status, hasActivity, totals: totalsByTopicId.get(topic.id) ?? ZERO_TOTALS };
}

/** Returns the subjects and topics that are not deleted, in display order. */
export function listSubjectProgress(catalog: StoredCatalog, totalsByTopicId: TotalsByKey): SubjectProgress[] {
  const liveTopics = catalog.topics.filter((topic) => topic.deletedAt === null).sort(compareByOrder);
  const liveSubjects = catalog.subjects.filter((subject) => subject.deletedAt === null).sort(compareByOrder);
  return liveSubjects.map((subject) => ({
    subject,
    topics: liveTopics
      .filter((topic) => topic.subjectId === subject.id)
      .map((topic) => getTopicProgress(topic, totalsByTopicId)),
  }));
}

export const TOPIC_FILTERS = ['all', 'in_progress', 'needsWork', 'done', 'not_started'] as const;

export type TopicFilter = (typeof TOPIC_FILTERS)[number];

export function filterTopics(topics: readonly TopicProgress[], filter: TopicFilter): readonly TopicProgress[] {
  if (filter === 'all') return topics;
  return topics.filter(({ status, totals }) => (filter === 'needsWork' ? needsWork(totals) : status === filter));
}

export type TopicCounts = {
  topicCount: number;
  doneCount: number;
  inProgressCount: number;
  needsWorkCount: number;
  /** Rounded down, so that it reaches 100 only with the last topic. */
  donePercent: number;
};

export function countTopics(topics: readonly TopicProgress[]): TopicCounts {
  const doneCount = filterTopics(topics, 'done').length;
  return {
    topicCount: topics.length,
    doneCount,
    inProgressCount: filterTopics(topics, 'in_progress').length,
    needsWorkCount: filterTopics(topics, 'needsWork').length,
    donePercent: topics.length === 0 ? 0 : Math.floor((doneCount * 100) / topics.length),
  };
}
