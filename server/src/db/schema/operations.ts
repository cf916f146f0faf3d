import { bigint, integer, pgTable, uuid, varchar } from 'drizzle-orm/pg-core';

/** One row. Cursors issued under another epoch are void. */
export const syncEpoch = pgTable('sync_epoch', {
  epoch: uuid('epoch').primaryKey(),
});

/** The columns and their order are dictated by rate-limiter-flexible. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar('key', { length: 255 }).primaryKey(),
  points: integer('points').notNull().default(0),
  expire: bigint('expire', { mode: 'number' }),
});
