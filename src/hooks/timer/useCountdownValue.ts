import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '@/hooks/useServices';
import { getElapsedMs, getElapsedSeconds, type Countdown } from '@/lib/timer/countdown';

/** Evaluates `getValue` at each second of a running `countdown`, and re-renders only when its result changes. */
export function useCountdownValue(countdown: Countdown | null, getValue: (elapsedSeconds: number) => number): number {
  const { clock } = useServices().adapters;

  const subscribeToTicks = useCallback(
    (listener: () => void) => {
      let timeout: ReturnType<typeof setTimeout> | undefined;
      function emitTick(): void {
        if (!countdown || countdown.isPaused) return;
        // Aligned to the countdown's own seconds; a fixed interval drifts and skips a digit now and then.
        timeout = setTimeout(emitTick, 1000 - (getElapsedMs(countdown, clock.getNowMs()) % 1000));
        listener();
      }
      emitTick();
      return () => clearTimeout(timeout);
    },
    [clock, countdown],
  );

  return useSyncExternalStore(subscribeToTicks, () =>
    getValue(countdown ? getElapsedSeconds(countdown, clock.getNowMs()) : 0),
  );
}
