import { bigint, date, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { accounts } from './accounts.js';

// Both tables are caches, updated by the transaction that writes a session, entry, mock exam or goal revision.

const totalsColumns = {
  ownerId: uuid('owner_id')
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' }),
  workSeconds: bigint('work_seconds', { mode: 'number' }).notNull(),
  sessionCount: bigint('session_count', { mode: 'number' }).notNull(),
  solved: bigint('solved', { mode: 'number' }).notNull(),
  correct: bigint('correct', { mode: 'number' }).notNull(),
  blankCount: bigint('blank_count', { mode: 'number' }).notNull(),
};

export const dailyStats = pgTable(
  'daily_stats',
  {
    ...totalsColumns,
    date: date('date').notNull(),
    /** The number of consecutive goal days that end on `date`, so 0 when its goal is not met. */
    streakLength: integer('streak_length').notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.date] })],
);

/** The lifetime totals of each subject and topic. */
export const catalogTotals = pgTable(
  'catalog_totals',
  {
    ...totalsColumns,
    id: uuid('id').notNull(),
    kind: text('kind', { enum: ['subject', 'topic'] }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.id, table.kind] })],
);
