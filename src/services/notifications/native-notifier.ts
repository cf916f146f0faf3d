import * as Notifications from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';

import type { LocalNotification, NotificationChannel, NotificationPermission, Notifier } from './notifier';

/**
 * Android 13 reports the `status` "denied" before the first request, so only `canAskAgain` tells the two
 * apart. It also keeps `granted` true when notifications are switched off for the whole app.
 */
function toPermission({
  granted,
  canAskAgain,
  status,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

async function scheduleNotification(
  channel: NotificationChannel,
  { title, body, fireAtMs, url }: LocalNotification,
  index: number,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    // A delivery replaces the earlier one with the same identifier, so a day of blocks leaves no backlog.
    identifier: `${channel}:${index}`,
    content: {
      title,
      body,
      data: { url },
      sound: true,
      interruptionLevel: channel === 'timer' ? 'timeSensitive' : 'active',
    },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAtMs, channelId: channel },
  });
}

async function dismissTimerAlerts(): Promise<void> {
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    if (request.identifier.startsWith('timer:')) await Notifications.dismissNotificationAsync(request.identifier);
  }
}

async function replaceScheduled(
  channel: NotificationChannel,
  notifications: readonly LocalNotification[],
): Promise<void> {
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (identifier.startsWith(`${channel}:`)) await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  for (const [index, notification] of notifications.entries()) {
    // iOS rejects a date in the past.
    if (notification.fireAtMs > Date.now()) await scheduleNotification(channel, notification, index);
  }
  // The open app shows the timer's current state, which a delivered alert would contradict.
  if (channel === 'timer' && AppState.currentState === 'active') await dismissTimerAlerts();
}

async function clearAll(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

function subscribeToTaps(listener: (url: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const url = response?.notification.request.content.data?.url;
    if (typeof url !== 'string') return;
    Notifications.clearLastNotificationResponse();
    listener(url);
  }

  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createNativeNotifier(): Notifier {
  let mutedUrl: string | null = null;
  Notifications.setNotificationHandler({
    handleNotification: ({ request }) => {
      // In the foreground the timer plays its own chime and opens its sheet.
      const isShown = !request.identifier.startsWith('timer:') && request.content.data?.url !== mutedUrl;
      return Promise.resolve({
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        // Android shows no banner for a notification without sound.
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      });
    },
  });

  // Overlapping calls would each list the schedule before the other changed it, and leave a stale notification.
  let lastOperation = Promise.resolve();
  function runInOrder(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  let unregistration: Promise<unknown> = Promise.resolve();

  return {
    async setChannelNames(names) {
      if (Platform.OS !== 'android') return;
      for (const [channel, name] of Object.entries(names)) {
        await Notifications.setNotificationChannelAsync(channel, {
          name,
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
    },
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),
    openSystemSettings: () => Linking.openSettings(),
    replaceScheduled: (channel, notifications) => runInOrder(() => replaceScheduled(channel, notifications)),
    clearAll() {
      // After an offline sign-out the server still has the token. On Android this needs Firebase and a connection.
      unregistration = Promise.allSettled([Notifications.unregisterForNotificationsAsync()]);
      return runInOrder(clearAll);
    },
    subscribeToTaps,
    setMutedUrl(url) {
      mutedUrl = url;
    },
    async getPushToken() {
      await unregistration;
      const pushToken = await Notifications.getDevicePushTokenAsync();
      return { token: String(pushToken.data), platform: Platform.OS === 'ios' ? 'ios' : 'android' };
    },
  };
}
