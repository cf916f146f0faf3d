import type { WidgetTarget } from '@/lib/widgets/snapshot-types';
import { selectAccountPhase } from '@/services/account/account-phase';
import type { Services } from '@/services/create-services';
import { countWidgetTap, selectLastEventSequence } from '@/services/questions/live-counter';
import type { AccountState } from '@/services/storage/account-state';

/** A widget can still show the previous account after a sign-out; its taps must not reach the next one. */
export function isOwnTarget(state: AccountState, target: WidgetTarget): boolean {
  return target.accountId === state.accountId && selectAccountPhase(state) === 'student';
}

/**
 * Counts this account's queued taps and drops any others. Returns the sequence to acknowledge, or null if
 * the counts could not be stored, in which case the taps must stay queued.
 */
export async function importQueuedTaps(services: Services): Promise<number | null> {
  const { adapters, store, writeQueue } = services;
  const { acknowledgedSequence, taps } = adapters.widgets.readTapQueue();
  const pendingTaps = taps.filter((tap) => tap.sequence > acknowledgedSequence);
  for (const tap of pendingTaps) {
    if (isOwnTarget(store.getState(), tap.target)) countWidgetTap(services, tap);
  }

  if (pendingTaps.length > 0) {
    await writeQueue.flush();
    if (writeQueue.status.getState().hasWriteFailed) return null;
  }
  // The stored sequence is higher if the widget's storage was reset; new taps must continue above it.
  return Math.max(pendingTaps.at(-1)?.sequence ?? acknowledgedSequence, selectLastEventSequence(store.getState()));
}
