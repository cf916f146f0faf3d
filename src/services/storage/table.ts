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

/** Partition keys by record id. A table's versions share one index, so it can hold ids that a version lacks. */
type KeyIndex = Map<string, string>;

const keyIndexes = new WeakMap<Table<unknown>, KeyIndex>();

function indexPartitions(keyIndex: KeyIndex, partitions: Table<unknown>): KeyIndex {
  for (const [key, partition] of Object.entries(partitions)) {
    for (const id of Object.keys(partition)) keyIndex.set(id, key);
  }
  return keyIndex;
}

function getKeyIndex(table: Table<unknown>): KeyIndex {
  const keyIndex = keyIndexes.get(table) ?? indexPartitions(new Map(), table);
  keyIndexes.set(table, keyIndex);
  return keyIndex;
}

function findPartitionKey(table: Table<unknown>, id: string): string | undefined {
  const key = getKeyIndex(table).get(id);
  return key !== undefined && table[key]?.[id] ? key : undefined;
}

export function findRow<Item>(table: Table<Item>, id: string): Row<Item> | undefined {
  const key = findPartitionKey(table, id);
  return key === undefined ? undefined : table[key]?.[id];
}

/** Returns the next version of `table`, in which `partitions` are added or replaced. */
export function replacePartitions(table: Table, partitions: Table): Table {
  const nextTable = { ...table, ...partitions };
  keyIndexes.set(nextTable, indexPartitions(getKeyIndex(table), partitions));
  return nextTable;
}

export function listRows<Item>(table: Table<Item>): Row<Item>[] {
  return Object.values(table).flatMap((partition) => Object.values(partition));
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
      findPartitionKey(table, id) ??
      Object.keys(changedPartitions).find((changedKey) => changedPartitions[changedKey]?.[id]) ??
      selectFreeKey(getPartition, createdAt.slice(0, 7), capacity);
    const partition = (changedPartitions[key] ??= { ...table[key] });
    partition[id] = row;
  }
  return changedPartitions;
}

/** Returns a copy of only the partition that changes when the row `id` is removed. */
export function omitRow(table: Table, id: string): Table {
  const key = findPartitionKey(table, id);
  if (key === undefined) return {};
  const { [id]: _removedRow, ...remainingRows } = table[key] ?? {};
  return { [key]: remainingRows };
}
