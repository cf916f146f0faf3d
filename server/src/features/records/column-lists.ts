import { getTableColumns, is, sql, type SQL } from 'drizzle-orm';
import { PgTimestamp, type PgColumn } from 'drizzle-orm/pg-core';

import type { RecordTable } from '../../db/record-table.js';

const ISO_TIMESTAMP_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"';

/** Returns one fragment for each field of the record, separated by commas. All names come from the table definition. */
function joinFields(table: RecordTable, formatFragment: (column: PgColumn, fieldName: string) => string): SQL {
  const fragments = Object.entries<PgColumn>(getTableColumns(table))
    .filter(([, column]) => column !== table.ownerId && column !== table.version)
    .map(([fieldName, column]) => formatFragment(column, fieldName));
  return sql.raw(fragments.join(', '));
}

/** `"id", "subject_id", …` */
export function listColumnNames(table: RecordTable): SQL {
  return joinFields(table, (column) => `"${column.name}"`);
}

/** `excluded."id", excluded."subject_id", …` */
export function listExcludedColumns(table: RecordTable): SQL {
  return joinFields(table, (column) => `excluded."${column.name}"`);
}

/** `"id" uuid, "subjectId" uuid, …` */
export function listFieldTypes(table: RecordTable): SQL {
  return joinFields(table, (column, fieldName) => `"${fieldName}" ${column.getSQLType()}`);
}

/** `"id" as "id", "subject_id" as "subjectId", …`, with timestamps in the format of `toISOString()`. */
export function listFieldSelections(table: RecordTable): SQL {
  return joinFields(table, (column, fieldName) =>
    is(column, PgTimestamp)
      ? `to_char("${column.name}" at time zone 'UTC', '${ISO_TIMESTAMP_FORMAT}') as "${fieldName}"`
      : `"${column.name}" as "${fieldName}"`,
  );
}
