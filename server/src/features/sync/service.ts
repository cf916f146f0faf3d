import { isSameMinute } from 'date-fns';

import type { AppContext } from '../../context.js';
import { runTransaction, type Database } from '../../db/database.js';
import { isKnownTimezone } from '../../lib/dates.js';
import { getAccount, updateAccount, type Account } from '../account/store.js';
import { createEmptyWriteResult, writeClientRecords } from '../records/write-path.js';
import { formatCursor, getEpoch, parseCursor } from './cursor.js';
import { pullPage } from './pull.js';
import type { SyncRequest, SyncResponse } from './schemas.js';

/** Stores the device's time zone and the time of the sync. The time is kept to the minute, to save writes. */
async function recordSync(database: Database, account: Account, timezone: string, now: Date): Promise<void> {
  if (timezone !== account.timezone && isKnownTimezone(timezone)) {
    await updateAccount(database, account.id, { timezone, lastSyncedAt: now });
  } else if (account.lastSyncedAt === null || !isSameMinute(account.lastSyncedAt, now)) {
    await updateAccount(database, account.id, { lastSyncedAt: now });
  }
}

export async function syncRecords(
  { database, clock }: AppContext,
  accountId: string,
  request: SyncRequest,
): Promise<SyncResponse> {
  const now = clock.now();
  const [account, epoch] = await Promise.all([getAccount(database, accountId), getEpoch(database)]);
  const cursorVersion = request.cursor === null ? 0 : parseCursor(request.cursor, epoch, account.syncVersion);
  await recordSync(database, account, request.timezone, now);

  const hasChanges = Object.values(request.changes).some((records) => records.length > 0);
  const push = hasChanges
    ? await runTransaction(database, (transaction) => writeClientRecords(transaction, accountId, request.changes, now))
    : createEmptyWriteResult(account.syncVersion);

  // The range ends before the records just pushed, which the client already has.
  const range = { first: (cursorVersion ?? 0) + 1, last: push.previousVersion };
  const changes = { ...push.corrections };
  const pulledVersion = await pullPage(database, accountId, range, changes);
  const hasMore = pulledVersion < range.last;

  return {
    cursor: formatCursor(epoch, hasMore ? pulledVersion : push.version),
    hasMore,
    remainingCount: hasMore ? push.version - pulledVersion : 0,
    hasEpochChanged: cursorVersion === null,
    serverTime: clock.now().toISOString(),
    changes,
    rejected: push.rejected,
  };
}
