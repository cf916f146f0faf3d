import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

type Row = Record<string, unknown>;

/** Returns the parameter for an array of `values` of `column`. */
function toArrayParameter(column: PgColumn, values: unknown[]): unknown {
  switch (column.getSQLType()) {
    case 'text':
      return values;
    case 'jsonb':
      return values.map((value) => (value === null ? null : JSON.stringify(value)));
    default:
      // Ids, dates and numbers need no escaping, so their JSON is an array literal. pg would escape each one.
      return `{${JSON.stringify(values).slice(1, -1)}}`;
  }
}

function buildColumnArray(column: PgColumn, key: string, rows: Row[]): SQL {
  const values = rows.map((row) => row[key]);
  return sql`${sql.param(toArrayParameter(column, values))}::${sql.raw(column.getSQLType())}[]`;
}

/**
 * Returns an INSERT of `rows`, which must have a value for each column key of `table`. It binds one array for each
 * column: Drizzle's `values` binds each value separately, which for a large batch costs more than the query itself.
 */
export function buildBulkInsert(table: PgTable, rows: Row[]): SQL {
  const columns = Object.entries(getTableColumns(table));
  const names = columns.map(([, column]) => `"${column.name}"`).join(', ');
  const arrays = columns.map(([key, column]) => buildColumnArray(column, key, rows));
  return sql`insert into ${table} (${sql.raw(names)}) select * from unnest${arrays}`;
}

/** Like `buildBulkInsert`, but a row replaces the stored one that has the same `keyColumns`. */
export function buildBulkUpsert(table: PgTable, keyColumns: PgColumn[], rows: Row[]): SQL {
  const assignments = Object.values(getTableColumns(table)).map(({ name }) => `"${name}" = excluded."${name}"`);
  return sql`
    ${buildBulkInsert(table, rows)}
    on conflict ${keyColumns.map((column) => sql.identifier(column.name))}
    do update set ${sql.raw(assignments.join(', '))}`;
}
