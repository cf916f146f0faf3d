import type { WidgetTaskHandlerProps } from 'react-native-android-widget';

import type { Services } from '@/services/create-services';
import { countLiveAnswer } from '@/services/questions/live-counter';
import { buildWidgetSnapshot } from '@/services/widgets/build-snapshot';
import { isOwnTarget } from '@/services/widgets/import-taps';
import { counterPressSchema } from '@/services/widgets/tap-schemas';
import { getWidgetSource } from '@/services/widgets/widget-source';

import { COUNT_ACTION } from './CounterButton';
import { renderAndroidWidget } from './render-widget';

/** Handles an Android widget event. No screen may be mounted, and calls overlap when taps are fast. */
export async function handleWidgetTask(services: Services, task: WidgetTaskHandlerProps): Promise<void> {
  const { account, store, writeQueue } = services;
  if (task.widgetAction === 'WIDGET_DELETED') return;
  await account.restoreSession();
  // After a failed read the store looks signed out, so the widget keeps its last image.
  if (account.status.getState().loadStatus !== 'loaded') return;

  if (task.clickAction === COUNT_ACTION) {
    const { target, outcome } = counterPressSchema.parse(task.clickActionData);
    if (isOwnTarget(store.getState(), target)) countLiveAnswer(services, target, outcome);
  }
  task.renderWidget(renderAndroidWidget(task.widgetInfo, buildWidgetSnapshot(getWidgetSource(services))));
  // Android may end the process as soon as the task resolves.
  await writeQueue.flush();
}
