import type { LocalDate } from '@/lib/local-date';

/** A partition's live records by date. `lastDate` is empty when it has none. */
export type DateIndex<Item> = { lastDate: LocalDate; recordsByDate: Map<LocalDate, Item[]> };

/**
 * Returns the newest `dateCount` dates and the indexes that can hold them, without reading older indexes.
 * It reads the fewest when `indexes` start with the newest.
 */
export function findNewestDates<Item>(
  indexes: DateIndex<Item>[],
  dateCount: number,
): { dates: LocalDate[]; readIndexes: DateIndex<Item>[] } {
  let dates: LocalDate[] = [];
  const readIndexes: DateIndex<Item>[] = [];
  for (const index of indexes) {
    const oldestDate = dates[dateCount - 1];
    if (oldestDate !== undefined && index.lastDate < oldestDate) continue;
    dates = [...new Set([...dates, ...index.recordsByDate.keys()])].sort().reverse().slice(0, dateCount);
    readIndexes.push(index);
  }
  return { dates, readIndexes };
}
