import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  LocalNotification,
  NotificationChannel,
  NotificationPermission,
  Notifier,
} from '@/services/notifications/notifier';

type NotifierState = {
  permission: NotificationPermission;
  /** The user's choice when the system asks for permission. */
  promptResult: 'granted' | 'denied';
  scheduled: Record<NotificationChannel, readonly LocalNotification[]>;
  settingsOpenCount: number;
  pushToken: string;
  mutedUrl: string | null;
};

type RecordingNotifier = Notifier & { state: StoreApi<NotifierState>; simulateTap: (url: string) => void };

const EMPTY_SCHEDULE = { timer: [], reminders: [], coaching: [] };

export function createRecordingNotifier(): RecordingNotifier {
  const tapListeners = new Set<(url: string) => void>();
  const state = createStore<NotifierState>(() => ({
    permission: 'undetermined',
    promptResult: 'granted',
    scheduled: EMPTY_SCHEDULE,
    settingsOpenCount: 0,
    mutedUrl: null,
    pushToken: createUuid().replaceAll('-', '').repeat(2),
  }));

  return {
    state,
    simulateTap: (url) => tapListeners.forEach((listener) => listener(url)),
    setChannelNames: async () => undefined,
    getPermission: async () => state.getState().permission,
    async requestPermission() {
      const { permission, promptResult } = state.getState();
      if (permission === 'undetermined') state.setState({ permission: promptResult });
      return state.getState().permission;
    },
    openSystemSettings: async () => state.setState({ settingsOpenCount: state.getState().settingsOpenCount + 1 }),
    replaceScheduled: async (channel, notifications) =>
      state.setState(({ scheduled }) => ({ scheduled: { ...scheduled, [channel]: notifications } })),
    clearAll: async () => state.setState({ scheduled: EMPTY_SCHEDULE }),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    setMutedUrl: (mutedUrl) => state.setState({ mutedUrl }),
    getPushToken: async () => ({ token: state.getState().pushToken, platform: 'ios' }),
  };
}
