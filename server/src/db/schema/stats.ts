import { bigint, boolean, date, integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { accounts } from './accounts.js';

/** A cache, derived from sessions, entries, mock exams and goal revisions in the transaction that writes them. */
export const dailyStats = pgTable(
  'daily_stats',
  {
    ownerId: uuid('owner_id')
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    date: date('date').notNull(),
    workSeconds: bigint('work_seconds', { mode: 'number' }).notNull(),
    minutes: bigint('minutes', { mode: 'number' }).notNull(),
    questions: bigint('questions', { mode: 'number' }).notNull(),
    correct: bigint('correct', { mode: 'number' }).notNull(),
    goalMet: boolean('goal_met').notNull(),
    /** The number of consecutive goal days that end on `date`. */
    streakLength: integer('streak_length').notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.date] })],
);
