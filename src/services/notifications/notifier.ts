export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export type NotificationChannel = 'timer' | 'reminders' | 'coaching';

export type LocalNotification = {
  title: string;
  body: string;
  fireAtMs: number;
  /** The route that a tap opens. */
  url: string;
};

export type PushToken = { token: string; platform: 'ios' | 'android' };

/** The system's notifications. */
export type Notifier = {
  /** Creates or renames the Android channels. Call it before `requestPermission`. */
  setChannelNames: (names: Record<NotificationChannel, string>) => Promise<void>;
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  openSystemSettings: () => Promise<void>;
  /** Makes `notifications` the only ones scheduled on `channel`. Calls take effect in order. */
  replaceScheduled: (channel: NotificationChannel, notifications: readonly LocalNotification[]) => Promise<void>;
  /** Cancels every scheduled notification, dismisses the delivered ones and stops pushes until `getPushToken`. */
  clearAll: () => Promise<void>;
  /** Reports the `url` of each tapped notification, including the one that launched the app. Returns an unsubscribe function. */
  subscribeToTaps: (listener: (url: string) => void) => () => void;
  /** Hides the notifications for `url` that arrive in the foreground; null hides none. */
  setMutedUrl: (url: string | null) => void;
  /** Rejects when the build has no push credentials. */
  getPushToken: () => Promise<PushToken>;
};
