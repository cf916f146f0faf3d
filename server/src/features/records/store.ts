import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { QueryExecutor, Transaction } from '../../db/database.js';
import type { RecordTable } from '../../db/record-table.js';
import { collections } from './collections.js';
import { listColumnNames, listExcludedColumns, listFieldSelections, listFieldTypes } from './column-lists.js';
import type { CollectionName, RecordOf } from './schemas.js';

// Records cross to and from PostgreSQL in the wire format: mapping a batch value by value
// in Drizzle's query builder costs more than the query itself.

type RecordQuery = { where?: SQL; orderBy?: PgColumn; limit?: number };

function buildRecordQuery(table: RecordTable, ownerId: string, { where, orderBy, limit }: RecordQuery): SQL {
  return sql`
    select ${listFieldSelections(table)}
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

/**
 * Stores `accepted`, whose ids must be distinct, with the versions after `previousVersion`.
 * `replaced` holds the stored records with those ids. Only the write path may call this.
 */
export async function upsertRecords<Name extends CollectionName>(
  transaction: Transaction,
  name: Name,
  ownerId: string,
  { accepted, replaced }: Record<'accepted' | 'replaced', RecordOf<Name>[]>,
  previousVersion: number,
): Promise<void> {
  const { table } = collections[name];
  const statement = sql`
    insert into ${table} (owner_id, version, ${listColumnNames(table)})
    select ${ownerId}, ${previousVersion} + row_number() over (), *
    from json_to_recordset(${JSON.stringify(accepted)}) as (${listFieldTypes(table)})`;
  // The conflict check costs a further index lookup for each row.
  if (replaced.length > 0) {
    statement.append(sql`
      on conflict (owner_id, id) do update
      set (version, ${listColumnNames(table)}) = (excluded.version, ${listExcludedColumns(table)})`);
  }
  await transaction.execute(statement);
}
