import type { LocalValue } from '@/services/storage/local-value';

type SyncCheckpoint = {
  /** `epoch:version` of the last pulled change; null before the first response. */
  cursor: string | null;
  /** Server time minus device time. */
  serverClockOffsetMs: number;
  /** Device time at which a pull last reached the final page; null until the first sync completes. */
  lastSyncAtMs: number | null;
};

export const SYNC_CHECKPOINT: LocalValue<SyncCheckpoint> = {
  name: 'syncCheckpoint',
  initialValue: { cursor: null, serverClockOffsetMs: 0, lastSyncAtMs: null },
};
