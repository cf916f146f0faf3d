import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';

import { createNativeNotifier } from '@/services/notifications/native-notifier';

import { getInstantMs } from '../../support/test-time';

const mockScheduledRequests = new Map<string, object>();

jest.mock('expo-notifications', () => ({
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  AndroidImportance: { HIGH: 6 },
  scheduleNotificationAsync: async (request: { identifier: string }) =>
    mockScheduledRequests.set(request.identifier, request),
  getAllScheduledNotificationsAsync: async () => [...mockScheduledRequests.values()],
  cancelScheduledNotificationAsync: async (identifier: string) => mockScheduledRequests.delete(identifier),
  cancelAllScheduledNotificationsAsync: async () => mockScheduledRequests.clear(),
  getPresentedNotificationsAsync: async () => [
    { request: { identifier: 'timer:0' } },
    { request: { identifier: 'reminders:0' } },
  ],
  dismissNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getDevicePushTokenAsync: async () => ({ data: 'device-token' }),
}));

const library = jest.mocked(Notifications);

function buildAlert(time: string) {
  return { title: '25 min done!', body: 'Take a break.', fireAtMs: getInstantMs(time), url: '/student/focus' };
}

function buildResponse(identifier: string) {
  const data: Record<string, unknown> = { url: '/student/focus' };
  return { notification: { request: { identifier, content: { data } } } } as Notifications.NotificationResponse;
}

beforeEach(() => {
  jest.useFakeTimers({ now: getInstantMs('10:00') });
  jest.clearAllMocks();
  mockScheduledRequests.clear();
});

test('schedules a timer alert as time-sensitive, with a date trigger on the timer channel', async () => {
  await createNativeNotifier().replaceScheduled('timer', [buildAlert('10:25')]);

  expect([...mockScheduledRequests.values()]).toMatchObject([
    {
      content: {
        title: '25 min done!',
        data: { url: '/student/focus' },
        sound: true,
        interruptionLevel: 'timeSensitive',
      },
      trigger: { type: 'date', date: getInstantMs('10:25'), channelId: 'timer' },
    },
  ]);
});

test('overlapping replacements leave the last one of each channel', async () => {
  const notifier = createNativeNotifier();

  await Promise.all([
    notifier.replaceScheduled('reminders', [buildAlert('20:00')]),
    notifier.replaceScheduled('timer', [buildAlert('10:25')]),
    notifier.replaceScheduled('timer', [buildAlert('10:35')]),
  ]);

  expect([...mockScheduledRequests.values()]).toMatchObject([
    { trigger: { channelId: 'reminders' }, content: { interruptionLevel: 'active' } },
    { trigger: { date: getInstantMs('10:35') } },
  ]);
});

test.each([
  { appState: 'active', expectedCalls: [['timer:0']] },
  { appState: 'background', expectedCalls: [] },
] as const)(
  'a timer change in the app state $appState dismisses $expectedCalls',
  async ({ appState, expectedCalls }) => {
    AppState.currentState = appState;

    await createNativeNotifier().replaceScheduled('timer', []);

    expect(library.dismissNotificationAsync.mock.calls).toEqual(expectedCalls);
  },
);

test('skips a date in the past', async () => {
  await createNativeNotifier().replaceScheduled('timer', [buildAlert('09:59')]);

  expect(mockScheduledRequests.size).toBe(0);
});

test('clearAll also removes a notification that was still being scheduled', async () => {
  const notifier = createNativeNotifier();

  await Promise.all([notifier.replaceScheduled('timer', [buildAlert('10:25')]), notifier.clearAll()]);

  expect(mockScheduledRequests.size).toBe(0);
});

test.each([
  ['iOS before the first request', { status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  ['Android 13 before the first request', { status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  ['Android 13 with notifications switched off', { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
  ['a final refusal', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ['a grant', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
])('maps the permission of %s', async (_description, response, expectedPermission) => {
  library.getPermissionsAsync.mockResolvedValue(response as Notifications.NotificationPermissionsStatus);

  expect(await createNativeNotifier().getPermission()).toBe(expectedPermission);
});

test('creates channels on Android only', async () => {
  const androidCalls = [
    ['timer', { name: 'Sayaç', importance: 6 }],
    ['reminders', { name: 'Hatırlatmalar', importance: 6 }],
    ['coaching', { name: 'Koç', importance: 6 }],
  ];

  await createNativeNotifier().setChannelNames({ timer: 'Sayaç', reminders: 'Hatırlatmalar', coaching: 'Koç' });

  expect(library.setNotificationChannelAsync.mock.calls).toMatchObject(
    Platform.select({ android: androidCalls, default: [] }),
  );
});

test.each([
  { identifier: 'timer:1', shouldShowBanner: false },
  { identifier: 'reminders:1', shouldShowBanner: true },
])(
  'in the foreground, shouldShowBanner of $identifier is $shouldShowBanner',
  async ({ identifier, shouldShowBanner }) => {
    createNativeNotifier();
    const handler = library.setNotificationHandler.mock.lastCall?.[0];

    expect(await handler?.handleNotification(buildResponse(identifier).notification)).toMatchObject({
      shouldShowBanner,
      shouldPlaySound: shouldShowBanner,
    });
  },
);

test('in the foreground, a push for the muted url shows no banner', async () => {
  createNativeNotifier().setMutedUrl('/student/focus');
  const handler = library.setNotificationHandler.mock.lastCall?.[0];

  const behavior = await handler?.handleNotification(buildResponse('push-1').notification);

  expect(behavior?.shouldShowBanner).toBe(false);
});

test('clearAll unregisters from pushes and succeeds when that fails', async () => {
  library.unregisterForNotificationsAsync.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));

  await createNativeNotifier().clearAll();

  expect(library.unregisterForNotificationsAsync).toHaveBeenCalled();
});

test('reports and clears the tap that launched the app', () => {
  library.getLastNotificationResponse.mockReturnValueOnce(buildResponse('timer:1'));
  const listener = jest.fn();

  createNativeNotifier().subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['/student/focus']]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('reports a tap while the app runs', () => {
  const listener = jest.fn();
  createNativeNotifier().subscribeToTaps(listener);

  library.addNotificationResponseReceivedListener.mock.lastCall?.[0](buildResponse('timer:1'));

  expect(listener.mock.calls).toEqual([['/student/focus']]);
});

test('returns the push token with its platform', async () => {
  expect(await createNativeNotifier().getPushToken()).toEqual({ token: 'device-token', platform: Platform.OS });
});
