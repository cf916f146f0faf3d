import type { WidgetTaskHandlerProps } from 'react-native-android-widget';

import type { WidgetSnapshot } from '@/lib/widgets/snapshot-types';
import type { Services } from '@/services/create-services';
import { buildWidgetSnapshot } from '@/services/widgets/build-snapshot';
import { countAndroidTap } from '@/services/widgets/count-android-tap';
import { androidTapSchema } from '@/services/widgets/tap-schemas';
import { getWidgetSource } from '@/services/widgets/widget-source';

import { COUNT_ACTION } from './CounterButton';
import { renderAndroidWidget } from './render-widget';

/** Handles an Android widget event. No screen may be mounted, and calls overlap when taps are fast. */
export async function handleWidgetTask(services: Services, task: WidgetTaskHandlerProps): Promise<void> {
  const { account, adapters, writeQueue } = services;
  if (task.widgetAction === 'WIDGET_DELETED') return;
  await account.restoreSession();
  // After a failed read the store looks signed out, so the widget keeps its last image.
  if (account.status.getState().loadStatus !== 'loaded') return;

  const buildSnapshot = (): WidgetSnapshot => buildWidgetSnapshot(getWidgetSource(services));
  if (task.clickAction === COUNT_ACTION) {
    countAndroidTap(services, androidTapSchema.parse(task.clickActionData));
    // The progress widgets show the count too, and no background task runs on a headless start.
    await adapters.widgets.publishSnapshot(buildSnapshot());
  } else {
    task.renderWidget(renderAndroidWidget(task.widgetInfo, buildSnapshot()));
  }
  // Android may end the process as soon as the task resolves.
  await writeQueue.flush();
}
