import type { RecordTable } from '../../db/record-table.js';
import * as tables from '../../db/schema/records.js';
import { listEntryActivities, listExamActivities, listSessionActivities, type Activity } from '../stats/totals.js';
import type { CollectionName, RecordOf } from './schemas.js';

type ParentReference<Child> = { collection: CollectionName; getId: (record: Child) => string | null };

type Collection<Item> = {
  table: RecordTable;
  parents?: ParentReference<Item>[];
  /** Returns what the record adds to the cached totals. */
  listActivities?: (record: Item) => Activity[];
  /** Returns the date from which the record sets the daily goal. */
  getGoalDate?: (record: Item) => string;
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
  goalRevisions: { table: tables.goalRevisions, getGoalDate: (revision) => revision.effectiveDate },
  subjects: { table: tables.subjects },
  topics: { table: tables.topics, parents: [subjectParent] },
  focusSessions: {
    table: tables.focusSessions,
    parents: [subjectParent, topicParent],
    listActivities: listSessionActivities,
  },
  questionEntries: {
    table: tables.questionEntries,
    parents: [subjectParent, topicParent],
    listActivities: listEntryActivities,
  },
  mockExams: { table: tables.mockExams, listActivities: listExamActivities },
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
