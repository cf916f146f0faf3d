import type { LocalDate } from '@/lib/local-date';

type DatedRecord = { id: string; date: LocalDate; createdAt: string };

/** Orders by date, then by creation time; the id breaks a tie alike on every device. */
export function compareNewestFirst(left: DatedRecord, right: DatedRecord): number {
  if (left.date !== right.date) return left.date < right.date ? 1 : -1;
  if (left.createdAt !== right.createdAt) return left.createdAt < right.createdAt ? 1 : -1;
  return left.id < right.id ? 1 : -1;
}
