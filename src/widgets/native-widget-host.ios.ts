import { ExtensionStorage } from '@bacons/apple-targets';
import { z } from 'zod';

import { queuedTapsSchema } from '@/services/widgets/tap-schemas';
import type { WidgetHost } from '@/services/widgets/widget-host';

// The names match targets/widget/SharedStore.swift. The app never writes `TAPS_KEY`.
const APP_GROUP = 'group.app.tane.study';
const SNAPSHOT_KEY = 'widgetSnapshot';
const TAPS_KEY = 'widgetTaps';

const storage = new ExtensionStorage(APP_GROUP);
const acknowledgementSchema = z.object({ lastEventSequence: z.int().default(0) });

export const nativeWidgetHost: WidgetHost = {
  getPlatform: () => 'ios',

  publishSnapshot(snapshot) {
    storage.set(SNAPSHOT_KEY, JSON.stringify(snapshot));
    ExtensionStorage.reloadWidget();
    return Promise.resolve();
  },

  readTapQueue: () => ({
    acknowledgedSequence: acknowledgementSchema.parse(JSON.parse(storage.get(SNAPSHOT_KEY) ?? '{}')).lastEventSequence,
    taps: queuedTapsSchema.parse(JSON.parse(storage.get(TAPS_KEY) ?? '[]')),
  }),

  requestPin: () => Promise.resolve(false),
};
