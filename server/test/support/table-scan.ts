import { sql } from 'drizzle-orm';

import type { Database } from '../../src/db/database.js';

/** Returns the sorted names of the tables, in any schema, with a row that contains one of `values` in any column. */
export async function findTablesContaining(database: Database, values: string[]): Promise<string[]> {
  const { rows: tables } = await database.execute<{ schemaname: string; tablename: string }>(
    sql`select schemaname, tablename from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const patterns = values.map((value) => `%${value}%`);
  const tableNames: string[] = [];
  for (const { schemaname, tablename } of tables) {
    const { rows } = await database.execute(sql`
      select from ${sql.identifier(schemaname)}.${sql.identifier(tablename)} as table_row
      where table_row::text like any(${sql.param(patterns)})`);
    if (rows.length > 0) {
      tableNames.push(tablename);
    }
  }
  return tableNames.sort();
}
