import { sql } from 'drizzle-orm';
import { bigint, date, index, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { defineTimestampColumn } from '../columns.js';
import { accounts, authTokens } from './accounts.js';

export const coachLinks = pgTable(
  'coach_links',
  {
    id: uuid('id').primaryKey(),
    coachId: uuid('coach_id')
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    studentId: uuid('student_id')
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    status: text('status', { enum: ['active', 'removed'] }).notNull(),
    createdAt: defineTimestampColumn('created_at').notNull(),
  },
  (table) => [
    index().on(table.coachId),
    index().on(table.studentId),
    uniqueIndex()
      .on(table.coachId, table.studentId)
      .where(sql`status = 'active'`),
  ],
);

export const inviteCodes = pgTable('invite_codes', {
  code: text('code').primaryKey(),
  studentId: uuid('student_id')
    .notNull()
    .unique()
    .references(() => accounts.id, { onDelete: 'cascade' }),
  expiresAt: defineTimestampColumn('expires_at').notNull(),
  usedAt: defineTimestampColumn('used_at'),
});

export const messages = pgTable(
  'messages',
  {
    linkId: uuid('link_id')
      .notNull()
      .references(() => coachLinks.id, { onDelete: 'cascade' }),
    id: uuid('id').notNull(),
    /** Orders a thread; `sentAt` can tie, and differs between the clocks of instances. */
    sequence: bigint('sequence', { mode: 'number' }).generatedAlwaysAsIdentity(),
    senderId: uuid('sender_id').notNull(),
    body: text('body').notNull(),
    sentAt: defineTimestampColumn('sent_at').notNull(),
    readAt: defineTimestampColumn('read_at'),
  },
  (table) => [
    primaryKey({ columns: [table.linkId, table.id] }),
    index().on(table.linkId, table.sequence),
    index()
      .on(table.linkId)
      .where(sql`read_at is null`),
  ],
);

/** A cache of the tasks that are neither done nor deleted, so that counting them does not read finished ones. */
export const openTasks = pgTable(
  'open_tasks',
  {
    ownerId: uuid('owner_id')
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    taskId: uuid('task_id').notNull(),
    createdBy: uuid('created_by').notNull(),
    dueDate: date('due_date'),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.taskId] }), index().on(table.createdBy)],
);

export const deviceTokens = pgTable(
  'device_tokens',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    profileId: uuid('profile_id')
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    /** The session that registered the token. Sign-out deletes it, and the token with it. */
    authTokenHash: text('auth_token_hash')
      .notNull()
      .references(() => authTokens.tokenHash, { onDelete: 'cascade' }),
    token: text('token').notNull().unique(),
    platform: text('platform', { enum: ['ios', 'android'] }).notNull(),
    updatedAt: defineTimestampColumn('updated_at').notNull(),
  },
  (table) => [index().on(table.profileId), index().on(table.authTokenHash)],
);
