import { and, eq, getTableColumns, is, sql, type SQL, type SQLChunk } from 'drizzle-orm';
import { PgTimestamp, type PgColumn } from 'drizzle-orm/pg-core';

import type { QueryExecutor, Transaction } from '../../db/database.js';
import type { RecordTable } from '../../db/record-table.js';
import { collections } from './collections.js';
import type { CollectionName, RecordOf } from './schemas.js';

// A batch crosses to and from PostgreSQL as one JSON value in the wire format.
// Building and mapping it value by value in Drizzle costs more than the query itself.

type RecordQuery = { where?: SQL; orderBy?: PgColumn; limit?: number };

/** Returns a comma-separated list with one fragment for each field of the record. */
function joinFields(table: RecordTable, createFragment: (column: PgColumn, field: SQLChunk) => SQLChunk): SQL {
  const fields = Object.entries<PgColumn>(getTableColumns(table)).filter(
    ([, column]) => column !== table.ownerId && column !== table.version,
  );
  return sql.join(
    fields.map(([fieldName, column]) => createFragment(column, sql.identifier(fieldName))),
    sql`, `,
  );
}

function formatColumn(column: PgColumn): SQLChunk {
  return is(column, PgTimestamp) ? sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')` : column;
}

function matchIds(table: RecordTable, ids: string[]): SQL {
  return sql`${table.id} = any(${sql.param(ids)})`;
}

/** Returns the owner's records in the wire format, including deleted ones unless `where` excludes them. */
export async function selectRecords<Name extends CollectionName>(
  executor: QueryExecutor,
  name: Name,
  ownerId: string,
  { where, orderBy, limit }: RecordQuery = {},
): Promise<RecordOf<Name>[]> {
  const { table } = collections[name];
  const { rows } = await executor.execute<{ records: RecordOf<Name>[] | null }>(sql`
    select json_agg(record) as records from (
      select ${joinFields(table, (column, field) => sql`${formatColumn(column)} as ${field}`)}
      from ${table}
      where ${and(eq(table.ownerId, ownerId), where)}
      ${orderBy && sql`order by ${orderBy}`}
      limit ${limit ?? null}
    ) as record`);
  return rows[0]?.records ?? [];
}

export function selectRecordsById<Name extends CollectionName>(
  executor: QueryExecutor,
  name: Name,
  ownerId: string,
  ids: string[],
): Promise<RecordOf<Name>[]> {
  return selectRecords(executor, name, ownerId, { where: matchIds(collections[name].table, ids) });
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
  const { table } = collections[name];
  const rows = await executor
    .select({ id: sql<string>`${table.id}` })
    .from(table)
    .where(and(eq(table.ownerId, ownerId), matchIds(table, [...missingIds])));
  for (const { id } of rows) {
    missingIds.delete(id);
  }
  return missingIds;
}

/** Stores `records`, whose ids must be distinct, with the versions after `previousVersion`. Only for the write path. */
export async function upsertRecords<Name extends CollectionName>(
  transaction: Transaction,
  name: Name,
  ownerId: string,
  records: RecordOf<Name>[],
  previousVersion: number,
): Promise<void> {
  const { table } = collections[name];
  const fieldTypes = joinFields(table, (column, field) => sql`${field} ${sql.raw(column.getSQLType())}`);
  const assignments = joinFields(
    table,
    (column) => sql`${sql.identifier(column.name)} = excluded.${sql.identifier(column.name)}`,
  );
  await transaction.execute(sql`
    insert into ${table} (owner_id, version, ${joinFields(table, (column) => sql.identifier(column.name))})
    select ${ownerId}, ${previousVersion} + ordinality, ${joinFields(table, (_column, field) => field)}
    from rows from (json_to_recordset(${JSON.stringify(records)}) as (${fieldTypes})) with ordinality
    on conflict (owner_id, id) do update set version = excluded.version, ${assignments}`);
}
