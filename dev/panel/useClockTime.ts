import { useSyncExternalStore } from 'react';

import type { Clock } from '@/services/device/clock';

function subscribeToTicks(listener: () => void): () => void {
  const interval = setInterval(listener, 250);
  return () => clearInterval(interval);
}

/** Returns the time of `clock` in milliseconds, rounded down to a second, and renders again when that changes. */
export function useClockTime(clock: Clock): number {
  return useSyncExternalStore(subscribeToTicks, () => Math.floor(clock.getNowMs() / 1000) * 1000);
}
