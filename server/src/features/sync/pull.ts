import { between, getTableName, sql } from 'drizzle-orm';

import type { QueryExecutor } from '../../db/database.js';
import { addChanges } from '../records/changes.js';
import { collections } from '../records/collections.js';
import { COLLECTION_NAMES, type CollectionName, type RecordChanges } from '../records/schemas.js';
import { selectRecords } from '../records/store.js';
import { MAX_BATCH_SIZE } from './schemas.js';

/** Both bounds are inclusive. */
type VersionRange = { first: number; last: number };

type PageBounds = { names: CollectionName[]; lastVersion: number };

const ALL_RECORD_VERSIONS = sql.raw(
  COLLECTION_NAMES.map(
    (name) => `select '${name}' as name, owner_id, version from ${getTableName(collections[name].table)}`,
  ).join(' union all '),
);

/** Finds the collections and the last version of the first `MAX_BATCH_SIZE` records in `range`. */
async function findPageBounds(executor: QueryExecutor, ownerId: string, range: VersionRange): Promise<PageBounds> {
  const { rows } = await executor.execute<PageBounds>(sql`
    select
      array_agg(distinct name) as names,
      (case when count(*) = ${MAX_BATCH_SIZE} then max(version) else ${range.last} end)::float8 as "lastVersion"
    from (
      select name, version from (${ALL_RECORD_VERSIONS}) as records
      where owner_id = ${ownerId} and version between ${range.first} and ${range.last}
      order by version limit ${MAX_BATCH_SIZE}
    ) as page
    having count(*) > 0`);
  return rows[0] ?? { names: [], lastVersion: range.last };
}

/**
 * Adds the first page of `range` to `changes` and returns the last version that the page covers.
 * It needs no lock: every version in `range` is committed, and a concurrent write moves its record past the range.
 */
export async function pullPage(
  executor: QueryExecutor,
  ownerId: string,
  range: VersionRange,
  changes: RecordChanges,
): Promise<number> {
  if (range.first > range.last) {
    return range.last;
  }
  const { names, lastVersion } = await findPageBounds(executor, ownerId, range);
  for (const name of names) {
    const { version } = collections[name].table;
    const query = { where: between(version, range.first, lastVersion), orderBy: version };
    addChanges(changes, name, await selectRecords(executor, name, ownerId, query));
  }
  return lastVersion;
}
