import { memoizeByIdentity } from '@/lib/memoize';
import type { CollectionName } from '@/lib/records';
import type { RecordChanges } from '@/services/api/generated/types.gen';
import type { AccountState } from '@/services/storage/account-state';
import { COLLECTION_NAMES } from '@/services/storage/collections';
import type { AnyRecord, Partition, Row } from '@/services/storage/table';

const MAX_BATCH_RECORD_COUNT = 500;
/** A UTF-16 code unit takes at most 3 bytes, so a batch stays under 1 MB. */
const MAX_BATCH_JSON_LENGTH = 300_000;

export type QueuedRow = Row & { collection: CollectionName };

const listPartitionUnsyncedRows = memoizeByIdentity((partition: Partition) =>
  Object.values(partition).filter((row) => row.syncStatus !== 'synced'),
);

const listUnsyncedRows = memoizeByIdentity((tables: AccountState['tables']) =>
  COLLECTION_NAMES.flatMap((collection) =>
    Object.values<Partition>(tables[collection])
      .flatMap(listPartitionUnsyncedRows)
      .map((row) => ({ ...row, collection })),
  ),
);

/** Returns the pending and failed rows, parents before children. */
export function selectUnsyncedRows(state: AccountState): readonly QueuedRow[] {
  return listUnsyncedRows(state.tables);
}

/** Returns the longest prefix of `rows` that fits one request. */
export function takeBatch(rows: readonly QueuedRow[]): QueuedRow[] {
  const batch: QueuedRow[] = [];
  let jsonLength = 0;
  for (const row of rows.slice(0, MAX_BATCH_RECORD_COUNT)) {
    jsonLength += JSON.stringify(row.record).length;
    if (jsonLength > MAX_BATCH_JSON_LENGTH && batch.length > 0) break;
    batch.push(row);
  }
  return batch;
}

export function toRecordChanges(batch: readonly QueuedRow[]): RecordChanges {
  const changes: Record<string, AnyRecord[]> = {};
  for (const { collection, record } of batch) (changes[collection] ??= []).push(record);
  return changes;
}
