import type { Transaction } from '../../db/database.js';
import { ApiError } from '../../http/errors.js';
import { lockAccount, updateAccount } from '../account/store.js';
import { refreshOpenTasks } from '../coach/open-task-cache.js';
import { refreshDailyStats } from '../stats/cache.js';
import { addChanges } from './changes.js';
import { collections } from './collections.js';
import { COLLECTION_NAMES, type CollectionName, type RecordChanges, type RecordOf, type Rejection } from './schemas.js';
import { upsertRecords } from './store.js';
import { planWrite } from './write-plan.js';
import { createClientPolicy, serverPolicy, type WritePolicy } from './write-policies.js';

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

function getStatsDates<Name extends CollectionName>(name: Name, records: RecordOf<Name>[]): string[] {
  const { getStatsDate } = collections[name];
  return getStatsDate ? records.map(getStatsDate) : [];
}

/**
 * The one way to write synced records. Versions are assigned under the account's lock,
 * so they commit in order and a cursor never skips a row.
 */
async function writeRecords(
  transaction: Transaction,
  ownerId: string,
  changes: UnvalidatedChanges,
  policy: WritePolicy,
): Promise<WriteResult> {
  const { syncVersion } = await lockAccount(transaction, ownerId);
  const result = createEmptyWriteResult(syncVersion);
  const changedDates = new Set<string>();
  let hasGoalChanged = false;

  for (const name of COLLECTION_NAMES) {
    const inputs = changes[name] ?? [];
    if (inputs.length === 0) {
      continue;
    }
    const { accepted, replaced, corrections, rejected } = await planWrite(transaction, name, ownerId, inputs, policy);
    addChanges(result.corrections, name, corrections);
    result.rejected.push(...rejected);
    if (accepted.length === 0) {
      continue;
    }
    await upsertRecords(transaction, name, ownerId, { accepted, replaced }, result.version);
    result.version += accepted.length;
    getStatsDates(name, [...accepted, ...replaced]).forEach((date) => changedDates.add(date));
    hasGoalChanged ||= name === 'goalRevisions';
    if (name === 'tasks' || name === 'taskCompletions') {
      const taskIds = accepted.map((record) => record.id);
      await refreshOpenTasks(transaction, ownerId, taskIds);
    }
  }

  if (result.version > result.previousVersion) {
    await updateAccount(transaction, ownerId, { syncVersion: result.version });
    await refreshDailyStats(transaction, ownerId, [...changedDates], hasGoalChanged);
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
