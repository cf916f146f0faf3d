import { createHash } from 'node:crypto';

import { tz } from '@date-fns/tz';
import { addMinutes, parseISO } from 'date-fns';
import { v5 as createUuidV5 } from 'uuid';

import type { CollectionName, RecordOf } from '../../src/features/records/schemas.js';
import { countDaysBetween, shiftDate } from '../../src/lib/dates.js';

const SEED_NAMESPACE = '0b9d6c1e-8f47-4a52-b3d0-2c7e5a91f684';
const SEED_EPOCH_DATE = '2020-01-01';

/** One account at one run of the seed. `startDate` is the first day of its history and is kept between runs. */
export type SeedScope = {
  accountId: string;
  email: string;
  timezone: string;
  startDate: string;
  today: string;
  now: Date;
};

type RecordBase = Pick<RecordOf<CollectionName>, 'id' | 'createdAt' | 'updatedAt' | 'deletedAt'>;

export function deriveSeedId(key: string): string {
  return createUuidV5(key, SEED_NAMESPACE);
}

/** Returns an integer within `min`..`max` that depends only on `key`. */
export function pickInteger(key: string, min: number, max: number): number {
  return min + (createHash('sha256').update(key).digest().readUInt32BE() % (max - min + 1));
}

export function pickItem<Item>(key: string, items: readonly Item[]): Item {
  const item = items[pickInteger(key, 0, items.length - 1)];
  if (item === undefined) {
    throw new RangeError(`items is empty for key "${key}"`);
  }
  return item;
}

export function getLocalInstant({ timezone }: SeedScope, date: string, hour: number): Date {
  return new Date(addMinutes(parseISO(date, { in: tz(timezone) }), hour * 60).getTime());
}

export function getPastTimestamp(scope: SeedScope, daysAgo: number, hour = 9): string {
  return getLocalInstant(scope, shiftDate(scope.today, -daysAgo), hour).toISOString();
}

/**
 * `updatedAt` is older than any edit made in the app, so seeding never overwrites one. It rises by 1 ms for each day
 * of `revisionDate`, so a record that is relative to today replaces its own earlier version.
 */
export function buildRecordBase(key: string, createdAt: string, revisionDate = SEED_EPOCH_DATE): RecordBase {
  const updatedAtMs = Date.parse(SEED_EPOCH_DATE) + countDaysBetween(SEED_EPOCH_DATE, revisionDate);
  return { id: deriveSeedId(key), createdAt, updatedAt: new Date(updatedAtMs).toISOString(), deletedAt: null };
}
