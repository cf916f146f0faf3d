import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/services/device/clock';

export type AdjustableClock = Clock & {
  state: StoreApi<{ offsetMs: number }>;
  setNowMs: (nowMs: number) => void;
  advanceByMs: (durationMs: number) => void;
};

/** Returns a clock that follows `baseClock` at an adjustable offset. */
export function createAdjustableClock(baseClock: Clock): AdjustableClock {
  const state = createStore(() => ({ offsetMs: 0 }));
  return {
    state,
    getNowMs: () => baseClock.getNowMs() + state.getState().offsetMs,
    setNowMs: (nowMs) => state.setState({ offsetMs: nowMs - baseClock.getNowMs() }),
    advanceByMs: (durationMs) => state.setState(({ offsetMs }) => ({ offsetMs: offsetMs + durationMs })),
  };
}
