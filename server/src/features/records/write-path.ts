import { buildBulkInsert, buildBulkUpsert } from '../../db/bulk-insert.js';
import type { Transaction } from '../../db/database.js';
import { ApiError } from '../../http/errors.js';
import { incrementSyncVersions, lockAccount, updateAccount } from '../account/store.js';
import { refreshOpenTasks } from '../coach/open-task-cache.js';
import { updateCatalogTotals } from '../stats/catalog-cache.js';
import { computeChangedDays, saveCachedDays } from '../stats/daily-cache.js';
import type { Activity, ActivityChanges } from '../stats/totals.js';
import { addChanges } from './changes.js';
import { collections } from './collections.js';
import { COLLECTION_NAMES, type CollectionName, type RecordChanges, type RecordOf, type Rejection } from './schemas.js';
import { planWrite, type WritePlan } from './write-plan.js';
import { createClientPolicy, serverPolicy, type WritePolicy } from './write-policies.js';

// Only this module writes synced records.

type UnvalidatedChanges = Partial<Record<CollectionName, { id: string }[]>>;

export type WriteResult = {
  /** The accepted records hold the versions above `previousVersion`, up to `version`. */
  previousVersion: number;
  version: number;
  /** The final state of each record that may differ from what the writer sent. */
  corrections: RecordChanges;
  rejected: Rejection[];
};

export function createEmptyWriteResult(version: number): WriteResult {
  return { previousVersion: version, version, corrections: {}, rejected: [] };
}

function listActivities<Name extends CollectionName>(name: Name, records: RecordOf<Name>[]): Activity[] {
  const collection = collections[name];
  return records
    .filter((record) => record.deletedAt === null)
    .flatMap((record) => collection.listActivities?.(record) ?? []);
}

function listGoalDates<Name extends CollectionName>(name: Name, records: RecordOf<Name>[]): string[] {
  const { getGoalDate } = collections[name];
  return getGoalDate ? records.map(getGoalDate) : [];
}

/** Stores `accepted` with the versions after `previousVersion`. */
async function storeRecords(
  transaction: Transaction,
  name: CollectionName,
  ownerId: string,
  { accepted, replaced }: WritePlan<RecordOf<CollectionName>>,
  previousVersion: number,
): Promise<void> {
  const { table } = collections[name];
  const rows = accepted.map((record, index) => ({ ownerId, version: previousVersion + index + 1, ...record }));
  // The conflict check costs a further index lookup for each row.
  await transaction.execute(
    replaced.length > 0 ? buildBulkUpsert(table, [table.ownerId, table.id], rows) : buildBulkInsert(table, rows),
  );
  if (name === 'tasks' || name === 'taskCompletions') {
    await refreshOpenTasks(transaction, rows);
  }
}

/** Versions are assigned under the account's lock, so they commit in order and a cursor never skips a row. */
async function writeRecords(
  transaction: Transaction,
  ownerId: string,
  changes: UnvalidatedChanges,
  policy: WritePolicy,
): Promise<WriteResult> {
  const { syncVersion } = await lockAccount(transaction, ownerId);
  const result = createEmptyWriteResult(syncVersion);
  const activityChanges: ActivityChanges = { added: [], removed: [] };
  const changedGoalDates: string[] = [];

  for (const name of COLLECTION_NAMES) {
    const inputs = changes[name] ?? [];
    if (inputs.length === 0) {
      continue;
    }
    const plan = await planWrite(transaction, name, ownerId, inputs, policy);
    const { accepted, replaced, corrections, rejected } = plan;
    addChanges(result.corrections, name, corrections);
    result.rejected.push(...rejected);
    if (accepted.length === 0) {
      continue;
    }
    await storeRecords(transaction, name, ownerId, plan, result.version);
    result.version += accepted.length;
    activityChanges.added.push(...listActivities(name, accepted));
    activityChanges.removed.push(...listActivities(name, replaced));
    changedGoalDates.push(...listGoalDates(name, [...accepted, ...replaced]));
  }

  if (result.version > result.previousVersion) {
    const [changedDays] = await Promise.all([
      computeChangedDays(transaction, ownerId, activityChanges, changedGoalDates),
      updateCatalogTotals(transaction, ownerId, activityChanges),
      updateAccount(transaction, ownerId, { syncVersion: result.version }),
    ]);
    await saveCachedDays(transaction, changedDays);
  }
  return result;
}

/** Throws the first rejection of `result`, for writers that are all-or-nothing. */
export function assertNoRejection({ rejected: [rejection] }: WriteResult): void {
  if (rejection) {
    const { collection, id, code } = rejection;
    throw new ApiError(code === 'invalid_record' ? 'invalid_request' : code, `Rejected ${collection}/${id}: ${code}`);
  }
}

/** Writes records sent by their owner. Each is accepted, found stale or rejected on its own. */
export function writeClientRecords(
  transaction: Transaction,
  ownerId: string,
  changes: UnvalidatedChanges,
  now: Date,
): Promise<WriteResult> {
  return writeRecords(transaction, ownerId, changes, createClientPolicy(ownerId, now));
}

/**
 * Writes records on the server's authority: they replace the stored ones and may set server-owned fields.
 * Throws if one is invalid or lacks its parent. Call `lockAccount` before reading a record in order to change it.
 */
export async function writeServerRecords(
  transaction: Transaction,
  ownerId: string,
  changes: RecordChanges,
): Promise<void> {
  assertNoRejection(await writeRecords(transaction, ownerId, changes, serverPolicy));
}

/**
 * Creates one record for each of many accounts on the server's authority, in a constant number of queries.
 * The accounts must be locked, and each record must be valid, new and have its parents.
 */
export async function createServerRecords<Name extends 'tasks' | 'notifications'>(
  transaction: Transaction,
  name: Name,
  recordsByOwnerId: Map<string, RecordOf<Name>>,
): Promise<void> {
  const versionsByOwnerId = await incrementSyncVersions(transaction, [...recordsByOwnerId.keys()]);
  const rows = [...recordsByOwnerId].map(([ownerId, record]: [string, RecordOf<CollectionName>]) => ({
    ownerId,
    version: versionsByOwnerId.get(ownerId),
    ...record,
  }));
  await transaction.execute(buildBulkInsert(collections[name].table, rows));
  if (name === 'tasks') {
    await refreshOpenTasks(transaction, rows);
  }
}
