import { bigint, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { defineTimestampColumn } from '../columns.js';

export const accounts = pgTable('accounts', {
  id: uuid('id').primaryKey().defaultRandom(),
  email: text('email').notNull().unique(),
  timezone: text('timezone').notNull().default('Europe/Istanbul'),
  /** The highest `version` among the account's records. */
  syncVersion: bigint('sync_version', { mode: 'number' }).notNull().default(0),
  lastSyncedAt: defineTimestampColumn('last_synced_at'),
  createdAt: defineTimestampColumn('created_at').notNull(),
});

export const signInCodes = pgTable('sign_in_codes', {
  email: text('email').primaryKey(),
  codeHash: text('code_hash').notNull(),
  attemptCount: integer('attempt_count').notNull(),
  expiresAt: defineTimestampColumn('expires_at').notNull(),
});

export const authTokens = pgTable(
  'auth_tokens',
  {
    tokenHash: text('token_hash').primaryKey(),
    /** Null once the account is deleted, which is how its other devices learn of the deletion. */
    accountId: uuid('account_id').references(() => accounts.id, { onDelete: 'set null' }),
    expiresAt: defineTimestampColumn('expires_at').notNull(),
  },
  (table) => [index().on(table.accountId)],
);
