import { focusManager } from '@tanstack/react-query';

import type { TimerPhase } from '@/lib/timer/timer-state';
import type { Services } from '@/services/create-services';

import { reconcileTimer } from './timer-actions';
import { TIMER_STATE } from './timer-selectors';

/** Polling also catches a changed clock, which a timeout set for the phase's end would miss. */
const POLL_INTERVAL_MS = 500;

/** Ends phases on time, and catches up at launch and on return to the foreground. Returns a function that stops it. */
export function startTimerPolling(services: Services): () => void {
  const { store, adapters } = services;
  let lastObservation: { phase: TimerPhase | null; atMs: number } | undefined;

  function pollTimer(): void {
    const isSamePhase = lastObservation?.phase === store.getValue(TIMER_STATE).phase;
    reconcileTimer(services, focusManager.isFocused(), isSamePhase ? lastObservation?.atMs : undefined);
    lastObservation = { phase: store.getValue(TIMER_STATE).phase, atMs: adapters.clock.getNowMs() };
  }

  pollTimer();
  const interval = setInterval(pollTimer, POLL_INTERVAL_MS);
  const unsubscribe = focusManager.subscribe(pollTimer);
  return () => {
    clearInterval(interval);
    unsubscribe();
  };
}
