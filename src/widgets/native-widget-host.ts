import { requestPinWidget, requestWidgetUpdate } from 'react-native-android-widget';

import { WIDGET_NAMES, type WidgetHost } from '@/services/widgets/widget-host';

import { renderAndroidWidget } from './render-widget';

/** Android's host. It stores no snapshot, because the task handler builds one from the app's own data. */
export const nativeWidgetHost: WidgetHost = {
  getPlatform: () => 'android',

  async publishSnapshot(snapshot) {
    const updates = WIDGET_NAMES.map((widgetName) =>
      requestWidgetUpdate({ widgetName, renderWidget: (widgetInfo) => renderAndroidWidget(widgetInfo, snapshot) }),
    );
    await Promise.all(updates);
  },

  readTapQueue: () => ({ acknowledgedSequence: 0, taps: [] }),

  requestPin: (widgetName) => requestPinWidget({ widgetName }),
};
