import { focusManager } from '@tanstack/react-query';

import { subscribeToAppearance } from '@/services/account/appearance';
import type { Services } from '@/services/create-services';

import { buildWidgetSnapshot } from './build-snapshot';
import { importQueuedTaps } from './import-taps';
import { createSerialRunner } from './serial-runner';
import { getWidgetSource } from './widget-source';

/** Changes within this window, such as fast counter taps or the pages of a sync, make one snapshot. */
export const PUBLISH_DELAY_MS = 500;

/** Imports queued taps and publishes a snapshot whenever its content changes. Returns a function that stops it. */
export function startWidgetPublishing(services: Services): () => void {
  let publishedJson: string | undefined;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  const runPublication = createSerialRunner('Publishing the widget snapshot', async () => {
    const lastEventSequence = await importQueuedTaps(services);
    if (lastEventSequence === null) return;
    const snapshot = buildWidgetSnapshot(getWidgetSource(services), lastEventSequence);
    const contentJson = JSON.stringify({ ...snapshot, updatedAt: undefined });
    if (contentJson === publishedJson) return;
    await services.adapters.widgets.publishSnapshot(snapshot);
    publishedJson = contentJson;
  });

  function publishNow(): void {
    clearTimeout(timeout);
    timeout = undefined;
    runPublication();
  }

  function schedulePublication(): void {
    // In the background the process can be suspended before a timeout fires.
    if (focusManager.isFocused()) timeout ??= setTimeout(publishNow, PUBLISH_DELAY_MS);
    else publishNow();
  }

  const unsubscribeFunctions = [
    // Reports every change of the account's state as well as of the device's language and theme.
    subscribeToAppearance(services, schedulePublication),
    services.today.subscribe(schedulePublication),
    focusManager.subscribe(publishNow),
  ];
  publishNow();
  return () => {
    clearTimeout(timeout);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
