import { memoizeByIdentity } from '@/lib/memoize';

import type { AnyRecord, Partition, Table } from './table';

type Entry<Item> = { record: Item; timestamp: string };

function compareEntries(left: { timestamp: string }, right: { timestamp: string }): number {
  return Number(left.timestamp < right.timestamp) - Number(left.timestamp > right.timestamp);
}

/**
 * Returns a function that lists the `limit` newest records of a table without reading its older partitions.
 * It leaves out deleted records and those for which `getTimestamp` returns null.
 */
export function createNewestRecordLister<Item extends AnyRecord>(
  getTimestamp: (record: Item) => string | null,
): (table: Table<Item>, limit: number, isIncluded?: (record: Item) => boolean) => Item[] {
  const sortPartition = memoizeByIdentity((partition: Partition<Item>) => {
    const entries = Object.values(partition).flatMap(({ record }) => {
      const timestamp = getTimestamp(record);
      return timestamp !== null && record.deletedAt === null ? [{ record, timestamp }] : [];
    });
    entries.sort(compareEntries);
    return { entries, timestamp: entries[0]?.timestamp ?? '' };
  });

  return (table, limit, isIncluded = () => true) => {
    let newestEntries: Entry<Item>[] = [];
    for (const { entries, timestamp } of Object.values(table).map(sortPartition).sort(compareEntries)) {
      if (timestamp <= (newestEntries[limit - 1]?.timestamp ?? '')) break;
      const includedEntries = entries.filter(({ record }) => isIncluded(record));
      newestEntries = [...newestEntries, ...includedEntries].sort(compareEntries).slice(0, limit);
    }
    return newestEntries.map(({ record }) => record);
  };
}
