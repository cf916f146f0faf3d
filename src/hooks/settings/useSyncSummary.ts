import { useStore } from 'zustand';

import { useAccountState } from '@/hooks/useAccountState';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useServices } from '@/hooks/useServices';
import { getSyncState, type SyncState } from '@/lib/settings/sync-state';
import { selectUnsyncedRows, type QueuedRow } from '@/services/sync/upload-queue';

export type SyncSummary = {
  state: SyncState;
  pendingCount: number;
  /** The failed rows, and the pending ones that the server last answered with `parent_missing`. */
  refusedRows: readonly QueuedRow[];
};

export function useSyncSummary(): SyncSummary {
  const { sync, account } = useServices();
  const unsyncedRows = useAccountState(selectUnsyncedRows);
  const isOffline = useIsOffline();
  const isTokenExpired = useStore(account.status, (status) => status.isTokenExpired);
  const failureCount = useStore(sync.status, (status) => status.failureCount);

  const refusedRows = unsyncedRows.filter((row) => row.rejectionCode !== undefined);
  const refusedCount = refusedRows.length;
  const pendingCount = unsyncedRows.length - refusedCount;
  const state = getSyncState({ isTokenExpired, isOffline, refusedCount, failureCount, pendingCount });
  return { state, pendingCount, refusedRows };
}
