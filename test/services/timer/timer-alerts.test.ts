import type { Profile } from '@/lib/records';
import { updateProfile } from '@/services/account/profile-actions';
import { startBackgroundTasks } from '@/services/background-tasks';
import { requestNotificationPermission } from '@/services/notifications/notification-permission';
import { dispatchTimerCommand } from '@/services/timer/timer-actions';
import { startTimerAlerts } from '@/services/timer/timer-alerts';

import { TEST_ACCOUNT_ID } from '../../support/record-builders';
import type { TestServices } from '../../support/test-services';
import { getInstantMs } from '../../support/test-time';
import { advanceMinutes, startTestBlock } from '../../support/timer-fixtures';

let stopAlerts: () => void;

beforeEach(() => jest.useFakeTimers());

afterEach(() => stopAlerts());

async function startBlockWithAlerts(profile: Partial<Profile> = {}) {
  const services = await startTestBlock('10:00', profile);
  stopAlerts = startTimerAlerts(services);
  return services;
}

function getScheduledAlerts({ adapters }: TestServices) {
  return adapters.notifier.state.getState().scheduled.timer;
}

test('schedules exactly one alert, at 10:35, after a pause from 10:10 to 10:20', async () => {
  const services = await startBlockWithAlerts();

  advanceMinutes(services, 10);
  dispatchTimerCommand(services, { type: 'pause' });
  advanceMinutes(services, 10);
  dispatchTimerCommand(services, { type: 'resume' });

  expect(getScheduledAlerts(services)).toEqual([
    {
      title: '25 min done!',
      body: 'Log your questions and take a 5 min break.',
      fireAtMs: getInstantMs('10:35'),
      url: '/student/focus',
    },
  ]);
});

test.each(['pause', 'skip', 'stop'] as const)('%s cancels the alert', async (type) => {
  const services = await startBlockWithAlerts();

  dispatchTimerCommand(services, { type });

  expect(getScheduledAlerts(services)).toEqual([]);
});

test('also schedules the end of a break that will start automatically', async () => {
  const services = await startBlockWithAlerts({ autoStartBreak: true });

  expect(getScheduledAlerts(services)).toMatchObject([
    { fireAtMs: getInstantMs('10:25') },
    { fireAtMs: getInstantMs('10:30'), title: 'Break is over' },
  ]);
});

test('rewrites the alert when the language changes', async () => {
  const services = await startBlockWithAlerts();

  updateProfile(services, { language: 'tr' });

  expect(getScheduledAlerts(services)).toMatchObject([{ title: '25 dk tamam!' }]);
});

test('schedules again once permission is granted', async () => {
  const services = await startTestBlock('10:00');
  services.adapters.notifier.state.setState({ permission: 'undetermined' });
  stopAlerts = startTimerAlerts(services);
  await jest.advanceTimersByTimeAsync(0);
  await services.adapters.notifier.clearAll();

  await requestNotificationPermission(services);

  expect(getScheduledAlerts(services)).toMatchObject([{ fireAtMs: getInstantMs('10:25') }]);
});

test.each([
  { role: 'student', expectedCount: 1 },
  { role: 'coach', expectedCount: 0 },
] as const)('leaves $expectedCount alerts when the app closes with the role $role', async ({ role, expectedCount }) => {
  const services = await startTestBlock('10:00');
  stopAlerts = startBackgroundTasks(services);

  services.records.updateRecord('profiles', TEST_ACCOUNT_ID, { role });
  stopAlerts();

  expect(getScheduledAlerts(services)).toHaveLength(expectedCount);
});
