import type { CollectionName, RecordOf } from '@/lib/records';
import type { RejectionCode } from '@/services/api/generated/types.gen';

export type AnyRecord = RecordOf<CollectionName>;

/** A record with its device-local state. Both share one storage value, so they cannot disagree. */
export type Row<Item = AnyRecord> = {
  record: Item;
  syncStatus: 'pending' | 'synced' | 'failed';
  /** Why the server refused the last upload; `request_refused` means that it refused the whole batch. */
  rejectionCode?: RejectionCode | 'request_refused';
  /** The last widget event that `record` includes. */
  lastEventSequence?: number;
};

/** The rows of one storage value, by record id. */
export type Partition<Item = AnyRecord> = Readonly<Record<string, Row<Item>>>;

/** A collection's partitions by key: the creation month and an overflow index, as in `2027-01.0`. */
export type Table<Item = AnyRecord> = Readonly<Record<string, Partition<Item>>>;

export function findRow<Item>(table: Table<Item>, id: string): Row<Item> | undefined {
  return Object.values(table).findLast((partition) => Object.hasOwn(partition, id))?.[id];
}

export function listRows<Item>(table: Table<Item>): Row<Item>[] {
  return Object.values(table).flatMap((partition) => Object.values(partition));
}

function findPartitionKey(table: Table, id: string): string | undefined {
  return Object.keys(table).findLast((key) => Object.hasOwn(table[key] ?? {}, id));
}

function selectFreeKey(getPartition: (key: string) => Partition | undefined, month: string, capacity: number): string {
  let overflowIndex = 0;
  while (getPartition(`${month}.${overflowIndex + 1}`)) overflowIndex += 1;
  const isFull = Object.keys(getPartition(`${month}.${overflowIndex}`) ?? {}).length >= capacity;
  return `${month}.${isFull ? overflowIndex + 1 : overflowIndex}`;
}

/** Returns copies of only the partitions that change when `rows` are stored. A record never changes partition. */
export function upsertRows(table: Table, rows: readonly Row[], capacity: number): Table {
  const changedPartitions: Record<string, Record<string, Row>> = {};
  const getPartition = (key: string): Partition | undefined => changedPartitions[key] ?? table[key];
  for (const row of rows) {
    const { id, createdAt } = row.record;
    const key =
      findPartitionKey(changedPartitions, id) ??
      findPartitionKey(table, id) ??
      selectFreeKey(getPartition, createdAt.slice(0, 7), capacity);
    const partition = (changedPartitions[key] ??= { ...table[key] });
    partition[id] = row;
  }
  return changedPartitions;
}

/** Returns a copy of only the partition that changes when the row `id` is removed. */
export function omitRow(table: Table, id: string): Table {
  const changedEntries = Object.entries(table)
    .filter(([, partition]) => Object.hasOwn(partition, id))
    .map(([key, { [id]: _removedRow, ...remainingRows }]) => [key, remainingRows] as const);
  return Object.fromEntries(changedEntries);
}
