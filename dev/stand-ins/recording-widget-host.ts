import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TapOutcome, WidgetSnapshot, WidgetTap } from '@/lib/widgets/snapshot-types';
import type { WidgetHost, WidgetPlatform } from '@/services/widgets/widget-host';

type WidgetHostState = {
  platform: WidgetPlatform;
  snapshot: WidgetSnapshot | null;
  publishCount: number;
  taps: WidgetTap[];
};

type RecordingWidgetHost = WidgetHost & {
  state: StoreApi<WidgetHostState>;
  /** Queues a press of a counter button, as SharedStore.swift does. */
  simulateTap: (outcome: TapOutcome, tappedAtMs: number) => void;
};

export function createRecordingWidgetHost(): RecordingWidgetHost {
  const state = createStore<WidgetHostState>(() => ({ platform: 'ios', snapshot: null, publishCount: 0, taps: [] }));
  return {
    state,
    getPlatform: () => state.getState().platform,
    publishSnapshot: async (snapshot) => state.setState({ snapshot, publishCount: state.getState().publishCount + 1 }),
    readTapQueue() {
      const { snapshot, taps } = state.getState();
      return { acknowledgedSequence: snapshot?.lastEventSequence ?? 0, taps };
    },
    requestPin: async () => false,
    simulateTap(outcome, tappedAtMs) {
      const { snapshot, taps } = state.getState();
      if (!snapshot?.counter) throw new Error('snapshot.counter is null, so the widget has no buttons');
      const pendingTaps = taps.filter((tap) => tap.sequence > snapshot.lastEventSequence);
      const sequence = (pendingTaps.at(-1)?.sequence ?? snapshot.lastEventSequence) + 1;
      state.setState({ taps: [...pendingTaps, { sequence, tappedAtMs, outcome, target: snapshot.counter.target }] });
    },
  };
}
