import { timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

/** Millisecond precision, so that a stored instant equals the JavaScript `Date` it came from. */
export function defineTimestampColumn<Name extends string>(name: Name): PgTimestampBuilderInitial<Name> {
  return timestamp(name, { mode: 'date', withTimezone: true, precision: 3 });
}
