import type { LocalDate } from './local-date';
import { mergeTotals, type StudyTotals, type TotalsByKey } from './study-totals';

export type TotalsChange = { change: TotalsByKey; factor: 1 | -1 };

const EMPTY_MONTH: TotalsByKey = new Map();

function getMonthKey(date: LocalDate): string {
  return date.slice(0, 7);
}

/**
 * An immutable map from date to totals. It is stored by month, so that a change copies one month and the
 * others keep their identity for memoization.
 */
export class DailyTotals {
  constructor(private readonly months: ReadonlyMap<string, TotalsByKey> = new Map()) {}

  static fromEntries(entries: Iterable<readonly [LocalDate, StudyTotals]>): DailyTotals {
    return new DailyTotals().mergeChanges([{ change: new Map(entries), factor: 1 }]);
  }

  get size(): number {
    return [...this.months.values()].reduce((dateCount, month) => dateCount + month.size, 0);
  }

  get(date: LocalDate): StudyTotals | undefined {
    return this.getMonthOf(date).get(date);
  }

  getMonthOf(date: LocalDate): TotalsByKey {
    return this.months.get(getMonthKey(date)) ?? EMPTY_MONTH;
  }

  keys(): LocalDate[] {
    return [...this.months.values()].flatMap((month) => [...month.keys()]);
  }

  values(): StudyTotals[] {
    return [...this.months.values()].flatMap((month) => [...month.values()]);
  }

  *[Symbol.iterator](): Iterator<[LocalDate, StudyTotals]> {
    for (const month of this.months.values()) yield* month;
  }

  /** Returns a copy with each `factor × change` added. */
  mergeChanges(changes: readonly TotalsChange[]): DailyTotals {
    const months = new Map(this.months);
    for (const { change, factor } of changes) {
      for (const monthKey of new Set([...change.keys()].map(getMonthKey))) {
        const monthChange = new Map([...change].filter(([date]) => date.startsWith(monthKey)));
        months.set(monthKey, mergeTotals(months.get(monthKey) ?? EMPTY_MONTH, monthChange, factor));
      }
    }
    return new DailyTotals(months);
  }
}
