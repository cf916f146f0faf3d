import { addMinutes } from 'date-fns';

import { collections } from './collections.js';
import type { CollectionName, RecordOf, RejectionCode } from './schemas.js';

const MAX_CLOCK_SKEW_MINUTES = 5;

type WriteDecision<Item> =
  { outcome: 'accepted' | 'stale'; record: Item } | { outcome: 'rejected'; code: RejectionCode };

/** Decides a write. `record` is the resulting state: `incoming` itself, unless the policy may have changed it. */
export type WritePolicy = <Name extends CollectionName>(
  name: Name,
  incoming: RecordOf<Name>,
  stored: RecordOf<Name> | undefined,
) => WriteDecision<RecordOf<Name>>;

/** Returns `updatedAt`, raised if necessary to the first instant that wins against `storedUpdatedAt`. */
export function getWinningTimestamp(updatedAt: string, storedUpdatedAt: string): string {
  return new Date(Math.max(Date.parse(updatedAt), Date.parse(storedUpdatedAt) + 1)).toISOString();
}

/** The newest `updatedAt` wins. Staleness is checked first, so uploading an unchanged record is never rejected. */
export function createClientPolicy(ownerId: string, now: Date): WritePolicy {
  const maxUpdatedAt = addMinutes(now, MAX_CLOCK_SKEW_MINUTES).toISOString();
  return (name, incoming, stored) => {
    if (stored && incoming.updatedAt <= stored.updatedAt) {
      return { outcome: 'stale', record: stored };
    }
    if (incoming.updatedAt > maxUpdatedAt) {
      return { outcome: 'rejected', code: 'clock_skew' };
    }
    const { authorizeWrite } = collections[name];
    const record = authorizeWrite ? authorizeWrite(incoming, stored, ownerId) : incoming;
    return record ? { outcome: 'accepted', record } : { outcome: 'rejected', code: 'forbidden' };
  };
}

/** The server's own writes may set any field and always win. */
export const serverPolicy: WritePolicy = (_name, incoming, stored) => ({
  outcome: 'accepted',
  record: stored ? { ...incoming, updatedAt: getWinningTimestamp(incoming.updatedAt, stored.updatedAt) } : incoming,
});
