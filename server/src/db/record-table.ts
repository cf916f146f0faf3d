import { sql } from 'drizzle-orm';
import {
  bigint,
  foreignKey,
  index,
  primaryKey,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
  type ExtraConfigColumn,
  type ForeignKeyBuilder,
  type IndexBuilder,
  type PgColumn,
  type PgTable,
  type PgTableExtraConfigValue,
} from 'drizzle-orm/pg-core';

import { defineTimestampColumn } from './columns.js';

/** Every column of a record table except `ownerId` and `version` is a field of the record, under the same key. */
export const recordColumns = {
  ownerId: uuid('owner_id').notNull(),
  version: bigint('version', { mode: 'number' }).notNull(),
  id: uuid('id').notNull(),
  createdAt: defineTimestampColumn('created_at').notNull(),
  updatedAt: defineTimestampColumn('updated_at').notNull(),
  deletedAt: defineTimestampColumn('deleted_at'),
};

export type RecordTable = PgTable & Record<keyof typeof recordColumns, PgColumn>;

type RecordConfigColumns = Record<keyof typeof recordColumns, ExtraConfigColumn>;

/**
 * Keys include the owner, so ids are private to an account and two accounts may use the same one.
 * The always-true predicate limits the version index to queries on `version`. For an owner who is missing from
 * its statistics, the planner would otherwise look up an id by scanning that owner's whole range of this index.
 */
export function defineRecordKeys(table: RecordConfigColumns): PgTableExtraConfigValue[] {
  return [
    primaryKey({ columns: [table.ownerId, table.id] }),
    uniqueIndex()
      .on(table.ownerId, table.version)
      .where(sql`version is not null`),
  ];
}

export function defineParentKey(
  table: RecordConfigColumns,
  column: AnyPgColumn,
  parent: RecordTable,
): ForeignKeyBuilder {
  return foreignKey({
    name: `${column.name}_fk`,
    columns: [table.ownerId, column],
    foreignColumns: [parent.ownerId, parent.id],
  }).onDelete('cascade');
}

/** Serves the queries of a date range, which leave out deleted records. */
export function defineDateIndex(table: RecordConfigColumns, column: ExtraConfigColumn): IndexBuilder {
  return index()
    .on(table.ownerId, column)
    .where(sql`deleted_at is null`);
}
