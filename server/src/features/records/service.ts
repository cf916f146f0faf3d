import { and, gt, isNull } from 'drizzle-orm';

import type { AppContext } from '../../context.js';
import { runTransaction, type QueryExecutor } from '../../db/database.js';
import { ApiError } from '../../http/errors.js';
import { lockAccount } from '../account/store.js';
import { collections } from './collections.js';
import type { CollectionName, RecordOf } from './schemas.js';
import { selectRecords, selectRecordsById } from './store.js';
import { assertNoRejection, writeClientRecords } from './write-path.js';
import { getWinningTimestamp } from './write-policies.js';

export async function listRecords<Name extends CollectionName>(
  executor: QueryExecutor,
  name: Name,
  ownerId: string,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<{ records: RecordOf<Name>[]; nextCursor: string | null }> {
  const { table } = collections[name];
  const candidates = await selectRecords(executor, name, ownerId, {
    where: and(isNull(table.deletedAt), cursor === undefined ? undefined : gt(table.id, cursor)),
    orderBy: table.id,
    limit: limit + 1,
  });
  const records = candidates.slice(0, limit);
  const lastId = records.at(-1)?.id ?? null;
  return { records, nextCursor: candidates.length > limit ? lastId : null };
}

/** Throws `not_found` for a missing or deleted record. */
export async function getRecord<Name extends CollectionName>(
  executor: QueryExecutor,
  name: Name,
  ownerId: string,
  id: string,
): Promise<RecordOf<Name>> {
  const [record] = await selectRecordsById(executor, name, ownerId, [id]);
  if (record?.deletedAt !== null) {
    throw new ApiError('not_found', `${name}/${id} does not exist`);
  }
  return record;
}

/** Writes one record by the rules of sync and returns the stored state. A tie succeeds, so a retry is harmless. */
export async function saveRecord<Name extends CollectionName>(
  { database, clock }: AppContext,
  name: Name,
  ownerId: string,
  record: RecordOf<Name>,
): Promise<RecordOf<Name>> {
  const result = await runTransaction(database, (transaction) =>
    writeClientRecords(transaction, ownerId, { [name]: [record] }, clock.now()),
  );
  assertNoRejection(result);
  const stored = result.corrections[name]?.[0] ?? record;
  if (stored.updatedAt > record.updatedAt) {
    throw new ApiError('stale_record', `updatedAt (${record.updatedAt}) precedes the stored one (${stored.updatedAt})`);
  }
  return stored;
}

/** Leaves a tombstone, which is how the deletion reaches the owner's devices. */
export async function deleteRecord(
  { database, clock }: AppContext,
  name: CollectionName,
  ownerId: string,
  id: string,
): Promise<void> {
  await runTransaction(database, async (transaction) => {
    await lockAccount(transaction, ownerId);
    const record = await getRecord(transaction, name, ownerId, id);
    const now = clock.now();
    const deletedAt = getWinningTimestamp(now.toISOString(), record.updatedAt);
    const tombstone = { ...record, updatedAt: deletedAt, deletedAt };
    assertNoRejection(await writeClientRecords(transaction, ownerId, { [name]: [tombstone] }, now));
  });
}
