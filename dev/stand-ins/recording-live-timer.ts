import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LiveTimerContent } from '@/lib/widgets/live-timer-content';
import type { LiveTimer } from '@/services/widgets/live-timer';

type LiveTimerState = { content: LiveTimerContent | null };

export function createRecordingLiveTimer(): LiveTimer & { state: StoreApi<LiveTimerState> } {
  const state = createStore<LiveTimerState>(() => ({ content: null }));
  return {
    state,
    showTimer: async (content) => state.setState({ content }),
    hideTimer: async () => state.setState({ content: null }),
  };
}
