export type SyncState = 'tokenExpired' | 'offline' | 'refused' | 'failing' | 'pending' | 'synced';

type SyncConditions = {
  isTokenExpired: boolean;
  isOffline: boolean;
  refusedCount: number;
  failureCount: number;
  pendingCount: number;
};

/** Returns the condition that has to be resolved first. */
export function getSyncState(conditions: SyncConditions): SyncState {
  if (conditions.isTokenExpired) return 'tokenExpired';
  if (conditions.isOffline) return 'offline';
  if (conditions.refusedCount > 0) return 'refused';
  if (conditions.failureCount > 0) return 'failing';
  return conditions.pendingCount > 0 ? 'pending' : 'synced';
}
