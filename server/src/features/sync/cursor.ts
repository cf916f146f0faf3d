import { randomUUID } from 'node:crypto';

import type { QueryExecutor } from '../../db/database.js';
import { syncEpoch } from '../../db/schema/index.js';

export async function getEpoch(executor: QueryExecutor): Promise<string> {
  const [row] = await executor.select().from(syncEpoch);
  if (!row) {
    throw new Error('Table sync_epoch is empty; its row is created by the migrations');
  }
  return row.epoch;
}

/** Voids every cursor. The epoch is random, so restoring one backup twice never reuses an epoch. */
export async function rotateEpoch(executor: QueryExecutor): Promise<void> {
  await executor.update(syncEpoch).set({ epoch: randomUUID() });
}

export function formatCursor(epoch: string, version: number): string {
  return `${epoch}:${version}`;
}

/** Returns the version of `cursor`, or null if this database cannot have issued it. */
export function parseCursor(cursor: string, epoch: string, latestVersion: number): number | null {
  const [, cursorEpoch, digits] = /^(.+):(\d+)$/.exec(cursor) ?? [];
  const version = Number(digits);
  return cursorEpoch === epoch && version <= latestVersion ? version : null;
}
