import type { AccountStore } from '@/services/storage/account-store';

import { findUneditedRows } from './merge-response';
import { SYNC_CHECKPOINT } from './sync-checkpoint';
import type { QueuedRow } from './upload-queue';

export function retryRefusedRow(store: AccountStore, { collection, record }: QueuedRow): void {
  const rows = findUneditedRows(store.getState().tables[collection], [record]);
  store.putRows(
    collection,
    rows.map((row) => ({ ...row, syncStatus: 'pending', rejectionCode: undefined })),
  );
}

/** Drops the local version and rewinds the cursor, so that the next sync restores the server's version, if any. */
export function discardRefusedRow(store: AccountStore, { collection, record }: QueuedRow): void {
  const checkpoint = store.getValue(SYNC_CHECKPOINT);
  store.setValue(SYNC_CHECKPOINT, {
    ...checkpoint,
    cursor: checkpoint.cursor?.replace(/:\d+$/, ':0') ?? null,
    // Without a profile, setup would open and overwrite the stored one; a null time returns to the first sync instead.
    lastSyncAtMs: collection === 'profiles' ? null : checkpoint.lastSyncAtMs,
  });
  store.removeRow(collection, record.id);
}
