import type { ExtractState } from 'zustand/vanilla';

import type { Adapters } from '@/services/adapters';
import type { Clock } from '@/services/device/clock';

import { createAdjustableClock } from './adjustable-clock';
import { createMemoryTokenStorage } from './memory-token-storage';
import { createRecordingLiveTimer } from './recording-live-timer';
import { createRecordingNotifier } from './recording-notifier';
import { createRecordingSharing } from './recording-sharing';
import { createRecordingWidgetHost } from './recording-widget-host';
import { createTemplateModel } from './template-model';

/**
 * Returns the adapters that the browser preview and Jest use in place of a phone's. Each runs in plain Node
 * and keeps its JSON data in a `state` store, which the preview saves across reloads.
 */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- `StandIns` is inferred from this list.
export function createStandIns(baseClock: Clock) {
  return {
    clock: createAdjustableClock(baseClock),
    tokenStorage: createMemoryTokenStorage(),
    notifier: createRecordingNotifier(),
    sharing: createRecordingSharing(),
    widgets: createRecordingWidgetHost(),
    liveTimer: createRecordingLiveTimer(),
    model: createTemplateModel(),
  } satisfies Partial<Adapters>;
}

export type StandIns = ReturnType<typeof createStandIns>;

export type StandInStates = { [Name in keyof StandIns]?: Partial<ExtractState<StandIns[Name]['state']>> };
