import type { WidgetSnapshot, WidgetTap } from '@/lib/widgets/snapshot-types';

/** Also the class names of the Android receivers: renaming one removes that widget from users' screens. */
export const WIDGET_NAMES = ['SmallProgress', 'QuestionCounter', 'MediumProgress'] as const;

export type WidgetName = (typeof WIDGET_NAMES)[number];

export type WidgetPlatform = 'ios' | 'android';

type TapQueue = {
  /** The `lastEventSequence` of the last published snapshot. It outlives a sign-out. */
  acknowledgedSequence: number;
  /** Oldest first. Acknowledged taps stay listed until the next tap. */
  taps: readonly WidgetTap[];
};

/** The system's Home Screen and Lock Screen widgets. */
export type WidgetHost = {
  getPlatform: () => WidgetPlatform;
  publishSnapshot: (snapshot: WidgetSnapshot) => Promise<void>;
  /** Always empty on Android, where a tap runs in the app's own runtime. */
  readTapQueue: () => TapQueue;
  /** Opens the launcher's prompt to add a widget. Resolves to false if the launcher has none. */
  requestPin: (widgetName: WidgetName) => Promise<boolean>;
};
