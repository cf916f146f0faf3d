import { focusManager } from '@tanstack/react-query';

import type { Services } from '@/services/create-services';
import { selectTimerState } from '@/services/timer/timer-selectors';

import { buildLiveTimerContent } from './build-timer-content';
import { createSerialRunner } from './serial-runner';
import { getWidgetSource } from './widget-source';

/**
 * Keeps the Lock Screen timer equal to the app's. It also runs while signed out, to remove a timer that an
 * earlier process or account left behind. Returns a function that stops it.
 */
export function startLiveTimerUpdates(services: Services): () => void {
  const { store, adapters } = services;
  let shownJson: string | undefined;

  const updateTimer = createSerialRunner('Updating the Lock Screen timer', async () => {
    const { phase } = selectTimerState(store.getState());
    const content = phase && buildLiveTimerContent(getWidgetSource(services), phase);
    const contentJson = JSON.stringify(content);
    if (contentJson === shownJson) return;
    await (content ? adapters.liveTimer.showTimer(content) : adapters.liveTimer.hideTimer());
    shownJson = contentJson;
  });

  const unsubscribeFromStore = store.subscribe(updateTimer);
  // Without permission the system drops the timer silently; the user may have granted it while the app was inactive.
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
    if (!isFocused) return;
    shownJson = undefined;
    updateTimer();
  });
  updateTimer();
  return () => {
    unsubscribeFromStore();
    unsubscribeFromFocus();
  };
}
