import type { RecordTable } from '../../db/record-table.js';
import * as tables from '../../db/schema/records.js';
import type { CollectionName, RecordOf } from './schemas.js';

type ParentReference<Child> = { collection: CollectionName; getId: (record: Child) => string | null };

type Collection<Item> = {
  table: RecordTable;
  parents?: ParentReference<Item>[];
  /** Returns the day whose totals include the record. */
  getStatsDate?: (record: Item) => string;
  /** Returns a client's write with its server-owned fields set, or null when the write is forbidden. */
  authorizeWrite?: (incoming: Item, stored: Item | undefined, ownerId: string) => Item | null;
};

const subjectParent: ParentReference<{ subjectId: string | null }> = {
  collection: 'subjects',
  getId: (record) => record.subjectId,
};
const topicParent: ParentReference<{ topicId: string | null }> = {
  collection: 'topics',
  getId: (record) => record.topicId,
};
const deckParent: ParentReference<{ deckId: string | null }> = {
  collection: 'decks',
  getId: (record) => record.deckId,
};

export const collections: { [Name in CollectionName]: Collection<RecordOf<Name>> } = {
  profiles: {
    table: tables.profiles,
    authorizeWrite(incoming, stored, ownerId) {
      const isAllowed = incoming.id === ownerId && incoming.deletedAt === null;
      return isAllowed ? { ...incoming, role: stored?.role ?? incoming.role } : null;
    },
  },
  goalRevisions: { table: tables.goalRevisions },
  subjects: { table: tables.subjects },
  topics: { table: tables.topics, parents: [subjectParent] },
  focusSessions: {
    table: tables.focusSessions,
    parents: [subjectParent, topicParent],
    getStatsDate: (session) => session.localDate,
  },
  questionEntries: {
    table: tables.questionEntries,
    parents: [subjectParent, topicParent],
    getStatsDate: (entry) => entry.date,
  },
  mockExams: { table: tables.mockExams, getStatsDate: (exam) => exam.date },
  tasks: {
    table: tables.tasks,
    parents: [subjectParent, topicParent],
    authorizeWrite(incoming, stored, ownerId) {
      const isCoachTask = stored !== undefined && stored.createdBy !== ownerId;
      return isCoachTask ? null : { ...incoming, createdBy: ownerId, coachName: null };
    },
  },
  taskCompletions: {
    table: tables.taskCompletions,
    parents: [{ collection: 'tasks', getId: (completion) => completion.id }],
  },
  notifications: {
    table: tables.notifications,
    authorizeWrite(incoming, stored) {
      // A late read mark must not restore the names that the server erased from a coaching notification.
      const isErased = stored !== undefined && stored.deletedAt !== null && stored.kind !== 'reminder';
      return isErased ? { ...stored, updatedAt: incoming.updatedAt } : incoming;
    },
  },
  decks: { table: tables.decks, parents: [topicParent] },
  cards: { table: tables.cards, parents: [deckParent] },
  quizAttempts: { table: tables.quizAttempts, parents: [deckParent] },
};
