import { randomUUID } from 'node:crypto';

import type { CollectionName, RecordOf } from '../../src/features/records/schemas.js';

/** Where the test clock starts: Friday at noon in Istanbul. */
export const NOW = '2027-01-08T09:00:00.000Z';
export const TODAY = '2027-01-08';
/** The `createdAt` and `updatedAt` of a built record. */
export const CREATED_AT = '2027-01-08T08:00:00.000Z';
export const BEFORE_CREATION = '2027-01-08T07:00:00.000Z';
export const AFTER_CREATION = '2027-01-08T08:30:00.000Z';

type RecordBase = Pick<RecordOf<CollectionName>, 'id' | 'createdAt' | 'updatedAt' | 'deletedAt'>;

const quizItem = { question: '2 + 2?', options: ['3', '4', '5', '6'], answerIndex: 1, chosenIndex: 1 };

const builders: { [Name in CollectionName]: (base: RecordBase) => RecordOf<Name> } = {
  profiles: (base) => ({
    ...base,
    displayName: 'Ayşe',
    role: 'student',
    examTrack: 'YKS',
    examField: 'SAY',
    examDate: '2027-06-19',
    workMin: 25,
    breakMin: 5,
    longBreakMin: 15,
    blocksPerLongBreak: 4,
    autoStartBreak: true,
    autoStartWork: false,
    theme: 'neon',
    language: 'tr',
    reminderTime: '20:00',
  }),
  goalRevisions: (base) => ({ ...base, effectiveDate: TODAY, dailyMinutesGoal: 50, dailyQuestionsGoal: 20 }),
  subjects: (base) => ({ ...base, name: 'Coğrafya', order: 0, colorIndex: 3, iconName: 'earth' }),
  topics: (base) => ({ ...base, subjectId: randomUUID(), name: 'İklim', order: 0, status: 'not_started' }),
  focusSessions: (base) => ({
    ...base,
    subjectId: randomUUID(),
    topicId: null,
    startedAt: '2027-01-08T07:35:00.123Z',
    endedAt: CREATED_AT,
    localDate: TODAY,
    workSeconds: 1500,
    completedBlocks: 1,
    state: 'completed',
    source: 'timer',
    note: '',
  }),
  questionEntries: (base) => ({
    ...base,
    subjectId: randomUUID(),
    topicId: null,
    sessionId: null,
    date: TODAY,
    solved: 20,
    correct: 15,
    blankCount: 1,
  }),
  mockExams: (base) => ({
    ...base,
    examType: 'TYT',
    title: '',
    date: TODAY,
    sections: [
      { sectionKey: 'turkish', solved: 40, correct: 30, blankCount: 2 },
      { sectionKey: 'science', solved: 20, correct: 10, blankCount: 5 },
    ],
  }),
  tasks: (base) => ({
    ...base,
    title: '40 soru çöz',
    note: '',
    dueDate: null,
    subjectId: null,
    topicId: null,
    targetQuestionCount: null,
    createdBy: randomUUID(),
    coachName: null,
  }),
  taskCompletions: (base) => ({ ...base, doneAt: CREATED_AT }),
  notifications: (base) => ({ ...base, kind: 'reminder', parameters: { date: TODAY }, readAt: null }),
  decks: (base) => ({ ...base, topicId: null, title: 'İklim tipleri' }),
  cards: (base) => ({
    ...base,
    deckId: randomUUID(),
    front: 'Maki',
    back: 'Akdeniz ikliminin bitki örtüsü',
    lastReviewedAt: CREATED_AT,
    schedule: {
      dueAt: NOW,
      stability: 2.3065,
      difficulty: 2.11810397,
      scheduledDays: 0,
      learningSteps: 1,
      reviewCount: 1,
      lapseCount: 0,
      state: 1,
    },
  }),
  quizAttempts: (base) => ({
    ...base,
    deckId: null,
    items: Array.from({ length: 5 }, () => quizItem),
    score: 5,
    takenAt: CREATED_AT,
  }),
};

/** Returns a valid record. A required parent id is random unless `fields` sets it. */
export function buildRecord<Name extends CollectionName>(
  name: Name,
  fields: Partial<RecordOf<Name>> = {},
): RecordOf<Name> {
  const base = { id: randomUUID(), createdAt: CREATED_AT, updatedAt: CREATED_AT, deletedAt: null };
  return { ...builders[name](base), ...fields };
}

/** Returns one record of each collection, with every parent reference set. */
export function buildRecordSet(accountId: string): { [Name in CollectionName]: [RecordOf<Name>] } {
  const subject = buildRecord('subjects');
  const topic = buildRecord('topics', { subjectId: subject.id });
  const parentIds = { subjectId: subject.id, topicId: topic.id };
  const task = buildRecord('tasks', { ...parentIds, createdBy: accountId });
  const deck = buildRecord('decks', { topicId: topic.id });
  return {
    profiles: [buildRecord('profiles', { id: accountId })],
    goalRevisions: [buildRecord('goalRevisions')],
    subjects: [subject],
    topics: [topic],
    focusSessions: [buildRecord('focusSessions', parentIds)],
    questionEntries: [buildRecord('questionEntries', parentIds)],
    mockExams: [buildRecord('mockExams')],
    tasks: [task],
    taskCompletions: [buildRecord('taskCompletions', { id: task.id })],
    notifications: [buildRecord('notifications')],
    decks: [deck],
    cards: [buildRecord('cards', { deckId: deck.id })],
    quizAttempts: [buildRecord('quizAttempts', { deckId: deck.id })],
  };
}
