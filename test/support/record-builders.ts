import { v4 as createUuid } from 'uuid';

import type { DailyGoal } from '@/lib/goals';
import { deriveId } from '@/lib/ids';
import { DEFAULT_PROFILE } from '@/lib/profile';
import type { CollectionName, FieldsOf, FocusSession, GoalRevision, Profile, RecordOf } from '@/lib/records';
import type { QuizItem, RecordChanges } from '@/services/api/generated/types.gen';

import { getInstantMs, TEST_DATE } from './test-time';

export const TEST_ACCOUNT_ID = deriveId('test-account');

/** The default `subjectId` of every builder. The server accepts such records only along with `TEST_SUBJECT`. */
const subjectId = deriveId('test-subject');

/** Before `TEST_START_MS`, so that any edit in a test is newer. */
const timestamp = new Date(getInstantMs('09:00')).toISOString();

const answerCounts = { solved: 20, correct: 15, blankCount: 0 };
const quizItem: QuizItem = {
  question: 'What is 2 + 2?',
  options: ['4', '3', '5', '22'],
  answerIndex: 0,
  chosenIndex: 0,
};

function getSessionDefaults({ localDate = TEST_DATE, workSeconds = 1500 }: Partial<FocusSession>) {
  const endedAtMs = getInstantMs('09:00', localDate);
  return {
    subjectId,
    topicId: null,
    startedAt: new Date(endedAtMs - workSeconds * 1000).toISOString(),
    endedAt: new Date(endedAtMs).toISOString(),
    localDate,
    workSeconds,
    completedBlocks: 1,
    state: 'completed',
    source: 'timer',
    note: '',
  } as const;
}

function getRevisionDefaults({ effectiveDate = '2026-01-01' }: Partial<GoalRevision>) {
  return { id: deriveId(effectiveDate), effectiveDate, dailyMinutesGoal: 50, dailyQuestionsGoal: 20 };
}

const DEFAULT_FIELDS: { [Name in CollectionName]: (overrides: Partial<RecordOf<Name>>) => FieldsOf<Name> } = {
  profiles: () => ({ ...DEFAULT_PROFILE, displayName: 'Deniz Kaya', examTrack: 'YKS', language: 'en' }),
  goalRevisions: getRevisionDefaults,
  subjects: () => ({ name: 'Mathematics', order: 0, colorIndex: 0, iconName: 'calculator' }),
  topics: () => ({ subjectId, name: 'Derivatives', order: 0, status: 'not_started' }),
  focusSessions: getSessionDefaults,
  questionEntries: ({ solved = answerCounts.solved }) => ({
    subjectId,
    topicId: null,
    sessionId: null,
    date: TEST_DATE,
    solved,
    correct: Math.floor(solved * 0.75),
    blankCount: 0,
  }),
  mockExams: () => ({
    examType: 'TYT',
    title: '',
    date: TEST_DATE,
    sections: [{ sectionKey: 'tyt-turkish', ...answerCounts }],
  }),
  tasks: () => ({
    title: 'Review derivatives',
    note: '',
    dueDate: null,
    subjectId: null,
    topicId: null,
    targetQuestionCount: null,
    createdBy: TEST_ACCOUNT_ID,
    coachName: null,
  }),
  taskCompletions: () => ({ doneAt: timestamp }),
  notifications: () => ({ kind: 'reminder', parameters: {}, readAt: null }),
  decks: () => ({ topicId: null, title: 'Cell biology' }),
  cards: () => ({
    deckId: createUuid(),
    front: 'Mitochondrion',
    back: 'Makes ATP',
    lastReviewedAt: null,
    schedule: null,
  }),
  quizAttempts: () => ({
    deckId: null,
    items: Array.from({ length: 5 }, () => quizItem),
    score: 5,
    takenAt: timestamp,
  }),
};

/** Returns a valid record of `collection` with a new id. */
export function buildRecord<Name extends CollectionName>(
  collection: Name,
  overrides: Partial<RecordOf<Name>> = {},
): RecordOf<Name> {
  const metadata = { id: createUuid(), createdAt: timestamp, updatedAt: timestamp, deletedAt: null };
  return { ...metadata, ...DEFAULT_FIELDS[collection](overrides), ...overrides } as RecordOf<Name>;
}

export const TEST_SUBJECT = buildRecord('subjects', { id: subjectId });

/** Returns `TEST_SUBJECT` and, for each of `dates`, a session and an entry that meet the default goal exactly. */
export function buildGoalDays(dates: readonly string[]) {
  return {
    subjects: [TEST_SUBJECT],
    focusSessions: dates.map((localDate) => buildRecord('focusSessions', { localDate, workSeconds: 3000 })),
    questionEntries: dates.map((date) => buildRecord('questionEntries', { date })),
  };
}

export type AccountOptions = {
  /** Changes to an English-speaking YKS student. Null leaves the account before Role Setup. */
  profile?: Partial<Profile> | null;
  /** Changes to a student's goal of 50 minutes and 20 questions. Null leaves the account without one. */
  goal?: Partial<DailyGoal> | null;
  records?: RecordChanges;
};

export function buildAccountRecords(accountId: string, { profile, goal, records }: AccountOptions): RecordChanges {
  const hasGoal = goal !== null && profile !== null && profile?.role !== 'coach';
  return {
    profiles: profile === null ? [] : [buildRecord('profiles', { ...profile, id: accountId })],
    goalRevisions: hasGoal ? [buildRecord('goalRevisions', goal)] : [],
    ...records,
  };
}
