import { requireNativeModule } from 'expo';

import type { LiveTimer } from './live-timer';

/** Implemented in modules/live-timer. */
type LiveTimerModule = { showTimer: (contentJson: string) => Promise<void>; hideTimer: () => Promise<void> };

function getModule(): LiveTimerModule {
  return requireNativeModule<LiveTimerModule>('LiveTimer');
}

export const nativeLiveTimer: LiveTimer = {
  showTimer: (content) => getModule().showTimer(JSON.stringify(content)),
  hideTimer: () => getModule().hideTimer(),
};
