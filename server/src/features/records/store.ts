import { and, eq, getTableColumns, is, sql, type SQL } from 'drizzle-orm';
import { PgTimestamp, type PgColumn } from 'drizzle-orm/pg-core';

import type { QueryExecutor } from '../../db/database.js';
import type { RecordTable } from '../../db/record-table.js';
import { collections } from './collections.js';
import type { CollectionName, RecordOf } from './schemas.js';

const ISO_TIMESTAMP_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"';

export type RecordKey = { ownerId: string; id: string };

type RecordQuery = { where?: SQL; orderBy?: PgColumn; limit?: number };

/** Returns the condition that the owner id and the record id in `columns` are one of `keys`. */
export function matchKeys(columns: [PgColumn, PgColumn], keys: RecordKey[]): SQL {
  const ownerIds = keys.map((key) => key.ownerId);
  const ids = keys.map((key) => key.id);
  return sql`${columns} in (select * from unnest(${sql.param(ownerIds)}::uuid[], ${sql.param(ids)}::uuid[]))`;
}

/** Selects a record in the wire format: mapping a page value by value in Drizzle costs more than the query itself. */
function buildFieldSelection(table: RecordTable): SQL {
  const fields = Object.entries<PgColumn>(getTableColumns(table))
    .filter(([, column]) => column !== table.ownerId && column !== table.version)
    .map(([fieldName, column]) =>
      is(column, PgTimestamp)
        ? `to_char("${column.name}" at time zone 'UTC', '${ISO_TIMESTAMP_FORMAT}') as "${fieldName}"`
        : `"${column.name}" as "${fieldName}"`,
    );
  return sql.raw(fields.join(', '));
}

function buildRecordQuery(table: RecordTable, ownerId: string, { where, orderBy, limit }: RecordQuery): SQL {
  return sql`
    select ${buildFieldSelection(table)}
    from ${table}
    where ${and(eq(table.ownerId, ownerId), where)}
    ${orderBy && sql`order by ${orderBy}`}
    limit ${limit ?? null}`;
}

/**
 * Returns a FROM clause with one primary key lookup for each of `ids`. With `id = any(...)`, the planner scans
 * all of the owner's rows whenever its statistics predate them, as they do after a large first sync.
 */
function buildIdLookup(table: RecordTable, ownerId: string, ids: string[]): SQL {
  const recordQuery = buildRecordQuery(table, ownerId, { where: sql`id = requested_id`, limit: 1 });
  return sql`unnest(${sql.param(ids)}::uuid[]) as requested_id, lateral (${recordQuery}) as record`;
}

/** Returns the owner's records in the wire format, including deleted ones unless `query.where` excludes them. */
export async function selectRecords<Name extends CollectionName>(
  executor: QueryExecutor,
  name: Name,
  ownerId: string,
  query: RecordQuery = {},
): Promise<RecordOf<Name>[]> {
  const { rows } = await executor.execute(buildRecordQuery(collections[name].table, ownerId, query));
  return rows as RecordOf<Name>[];
}

export async function selectRecordsById<Name extends CollectionName>(
  executor: QueryExecutor,
  name: Name,
  ownerId: string,
  ids: string[],
): Promise<RecordOf<Name>[]> {
  const { rows } = await executor.execute(
    sql`select record.* from ${buildIdLookup(collections[name].table, ownerId, ids)}`,
  );
  return rows as RecordOf<Name>[];
}

/** Returns those of `ids` that the owner does not have. A deleted record still exists. */
export async function findMissingIds(
  executor: QueryExecutor,
  name: CollectionName,
  ownerId: string,
  ids: string[],
): Promise<Set<string>> {
  const missingIds = new Set(ids);
  if (missingIds.size === 0) {
    return missingIds;
  }
  const lookup = buildIdLookup(collections[name].table, ownerId, [...missingIds]);
  const { rows } = await executor.execute<{ id: string }>(sql`select record.id from ${lookup}`);
  for (const { id } of rows) {
    missingIds.delete(id);
  }
  return missingIds;
}
