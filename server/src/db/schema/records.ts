import { sql } from 'drizzle-orm';
import { boolean, date, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import type { RecordOf } from '../../features/records/schemas.js';
import { defineTimestampColumn } from '../columns.js';
import { defineDateIndex, defineParentKey, defineRecordKeys, recordColumns } from '../record-table.js';
import { accounts } from './accounts.js';

/** For tables without a required parent. The others reach their account through that parent's key. */
const rootRecordColumns = {
  ...recordColumns,
  ownerId: uuid('owner_id')
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' }),
};

export const profiles = pgTable(
  'profiles',
  {
    ...rootRecordColumns,
    displayName: text('display_name').notNull(),
    role: text('role').$type<RecordOf<'profiles'>['role']>().notNull(),
    examTrack: text('exam_track').$type<RecordOf<'profiles'>['examTrack']>().notNull(),
    examField: text('exam_field').$type<RecordOf<'profiles'>['examField']>(),
    examDate: date('exam_date'),
    workMin: integer('work_min').notNull(),
    breakMin: integer('break_min').notNull(),
    longBreakMin: integer('long_break_min').notNull(),
    blocksPerLongBreak: integer('blocks_per_long_break').notNull(),
    autoStartBreak: boolean('auto_start_break').notNull(),
    autoStartWork: boolean('auto_start_work').notNull(),
    theme: text('theme').$type<RecordOf<'profiles'>['theme']>().notNull(),
    language: text('language').$type<RecordOf<'profiles'>['language']>().notNull(),
    reminderTime: text('reminder_time'),
  },
  defineRecordKeys,
);

export const goalRevisions = pgTable(
  'goal_revisions',
  {
    ...rootRecordColumns,
    effectiveDate: date('effective_date').notNull(),
    dailyMinutesGoal: integer('daily_minutes_goal').notNull(),
    dailyQuestionsGoal: integer('daily_questions_goal').notNull(),
  },
  defineRecordKeys,
);

export const subjects = pgTable(
  'subjects',
  {
    ...rootRecordColumns,
    name: text('name').notNull(),
    order: integer('sort_order').notNull(),
    colorIndex: integer('color_index').notNull(),
    iconName: text('icon_name').notNull(),
  },
  defineRecordKeys,
);

export const topics = pgTable(
  'topics',
  {
    ...recordColumns,
    subjectId: uuid('subject_id').notNull(),
    name: text('name').notNull(),
    order: integer('sort_order').notNull(),
    status: text('status').$type<RecordOf<'topics'>['status']>().notNull(),
  },
  (table) => [...defineRecordKeys(table), defineParentKey(table, table.subjectId, subjects)],
);

export const focusSessions = pgTable(
  'focus_sessions',
  {
    ...recordColumns,
    subjectId: uuid('subject_id').notNull(),
    topicId: uuid('topic_id'),
    startedAt: defineTimestampColumn('started_at').notNull(),
    endedAt: defineTimestampColumn('ended_at').notNull(),
    localDate: date('local_date').notNull(),
    workSeconds: integer('work_seconds').notNull(),
    completedBlocks: integer('completed_blocks').notNull(),
    state: text('state').$type<RecordOf<'focusSessions'>['state']>().notNull(),
    source: text('source').$type<RecordOf<'focusSessions'>['source']>().notNull(),
    note: text('note').notNull(),
  },
  (table) => [
    ...defineRecordKeys(table),
    defineParentKey(table, table.subjectId, subjects),
    defineParentKey(table, table.topicId, topics),
    defineDateIndex(table, table.localDate),
  ],
);

export const questionEntries = pgTable(
  'question_entries',
  {
    ...recordColumns,
    subjectId: uuid('subject_id').notNull(),
    topicId: uuid('topic_id'),
    /** No foreign key: questions are counted while their session is still running, before it syncs. */
    sessionId: uuid('session_id'),
    date: date('date').notNull(),
    solved: integer('solved').notNull(),
    correct: integer('correct').notNull(),
    blankCount: integer('blank_count').notNull(),
  },
  (table) => [
    ...defineRecordKeys(table),
    defineParentKey(table, table.subjectId, subjects),
    defineParentKey(table, table.topicId, topics),
    defineDateIndex(table, table.date),
  ],
);

export const mockExams = pgTable(
  'mock_exams',
  {
    ...rootRecordColumns,
    examType: text('exam_type').$type<RecordOf<'mockExams'>['examType']>().notNull(),
    title: text('title').notNull(),
    date: date('date').notNull(),
    sections: jsonb('sections').$type<RecordOf<'mockExams'>['sections']>().notNull(),
  },
  (table) => [...defineRecordKeys(table), defineDateIndex(table, table.date)],
);

export const tasks = pgTable(
  'tasks',
  {
    ...rootRecordColumns,
    title: text('title').notNull(),
    note: text('note').notNull(),
    dueDate: date('due_date'),
    subjectId: uuid('subject_id'),
    topicId: uuid('topic_id'),
    targetQuestionCount: integer('target_question_count'),
    createdBy: uuid('created_by').notNull(),
    coachName: text('coach_name'),
  },
  (table) => [
    ...defineRecordKeys(table),
    defineParentKey(table, table.subjectId, subjects),
    defineParentKey(table, table.topicId, topics),
    index().on(table.createdBy, table.createdAt),
  ],
);

export const taskCompletions = pgTable(
  'task_completions',
  { ...recordColumns, doneAt: defineTimestampColumn('done_at') },
  (table) => [
    ...defineRecordKeys(table),
    defineParentKey(table, table.id, tasks),
    defineDateIndex(table, table.doneAt),
  ],
);

export const notifications = pgTable(
  'notifications',
  {
    ...rootRecordColumns,
    kind: text('kind').$type<RecordOf<'notifications'>['kind']>().notNull(),
    parameters: jsonb('parameters').$type<RecordOf<'notifications'>['parameters']>().notNull(),
    readAt: defineTimestampColumn('read_at'),
  },
  (table) => [
    ...defineRecordKeys(table),
    index('notifications_task_index')
      .on(table.ownerId, sql`(parameters ->> 'taskId')`)
      .where(sql`parameters ->> 'taskId' is not null`),
    index('notifications_unread_thread_index')
      .on(table.ownerId, sql`(parameters ->> 'linkId')`)
      .where(sql`read_at is null and deleted_at is null`),
  ],
);

export const decks = pgTable(
  'decks',
  { ...rootRecordColumns, topicId: uuid('topic_id'), title: text('title').notNull() },
  (table) => [...defineRecordKeys(table), defineParentKey(table, table.topicId, topics)],
);

export const cards = pgTable(
  'cards',
  {
    ...recordColumns,
    deckId: uuid('deck_id').notNull(),
    front: text('front').notNull(),
    back: text('back').notNull(),
    lastReviewedAt: defineTimestampColumn('last_reviewed_at'),
    schedule: jsonb('schedule').$type<RecordOf<'cards'>['schedule']>(),
  },
  (table) => [...defineRecordKeys(table), defineParentKey(table, table.deckId, decks)],
);

export const quizAttempts = pgTable(
  'quiz_attempts',
  {
    ...rootRecordColumns,
    deckId: uuid('deck_id'),
    items: jsonb('items').$type<RecordOf<'quizAttempts'>['items']>().notNull(),
    score: integer('score').notNull(),
    takenAt: defineTimestampColumn('taken_at').notNull(),
  },
  (table) => [...defineRecordKeys(table), defineParentKey(table, table.deckId, decks)],
);
