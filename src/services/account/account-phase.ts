import type { Role } from '@/lib/records';
import type { AccountState } from '@/services/storage/account-state';
import { readLocalValue } from '@/services/storage/local-value';
import { selectProfile } from '@/services/storage/record-selectors';
import { SYNC_CHECKPOINT } from '@/services/sync/sync-checkpoint';

export type AccountPhase = 'signedOut' | 'firstSync' | 'setup' | Role;

/** A new device finishes its first pull before any screen can write, or its defaults would replace the server's records. */
export function selectAccountPhase(state: AccountState): AccountPhase {
  if (state.accountId === null) return 'signedOut';
  if (readLocalValue(state.values, SYNC_CHECKPOINT).lastSyncAtMs === null) return 'firstSync';
  return selectProfile(state)?.role ?? 'setup';
}
