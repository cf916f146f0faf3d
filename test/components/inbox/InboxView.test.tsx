import { act, screen } from '@testing-library/react-native';

import { updateProfile } from '@/services/account/profile-actions';
import { selectRecords } from '@/services/storage/record-selectors';

import { createFakeAdapters } from '../../support/fake-adapters';
import { pressButton } from '../../support/press-button';
import { buildGoalDays, buildRecord } from '../../support/record-builders';
import { renderApp } from '../../support/render-app';
import { DAY_MS, HOUR_MS, TEST_DATE } from '../../support/test-time';
import { advanceMinutes, startTestBlock } from '../../support/timer-fixtures';

const TASK = buildRecord('tasks', { note: 'Tests 4 and 5', createdBy: 'coach-1', coachName: 'Murat' });
const ASSIGNMENT = buildRecord('notifications', {
  kind: 'task_assigned',
  parameters: { taskId: TASK.id, title: TASK.title, coachName: 'Murat' },
});

async function renderAtReminderTime(permission, records = {}) {
  const adapters = createFakeAdapters();
  adapters.notifier.state.setState({ permission });
  const app = await renderApp('/student/today', { adapters, records, profile: { reminderTime: '11:00' } });
  await app.advanceTime(HOUR_MS);
  return app;
}

test('a tap on an assignment marks it read and opens its task', async () => {
  const { services } = await renderApp('/student/today', { records: { tasks: [TASK], notifications: [ASSIGNMENT] } });
  await pressButton('Notifications, 1 unread');

  await pressButton('New task from Murat');

  expect(await screen.findByText('Tests 4 and 5')).toBeOnTheScreen();
  expect(selectRecords(services.store.getState(), 'notifications')).toMatchObject([{ readAt: expect.any(String) }]);
});

test('going back from an opened task returns to the notifications', async () => {
  const { getPathname } = await renderApp('/student/today', { records: { notifications: [ASSIGNMENT] } });
  await pressButton('Notifications, 1 unread');
  await pressButton('New task from Murat');
  expect(getPathname()).toBe('/student/tasks');

  await pressButton('Back');

  expect(getPathname()).toBe('/notifications');
});

test('a due reminder counts on the bell without writing a record', async () => {
  const { services } = await renderAtReminderTime('granted');

  expect(await screen.findByLabelText('Notifications, 1 unread')).toBeOnTheScreen();
  expect(selectRecords(services.store.getState(), 'notifications')).toEqual([]);
});

test('marking all as read clears the count on the bell', async () => {
  await renderAtReminderTime('granted', { notifications: [ASSIGNMENT] });
  await pressButton('Notifications, 2 unread');

  await pressButton('Mark all as read');
  await pressButton('Back');

  expect(await screen.findByLabelText('Notifications')).toBeOnTheScreen();
});

test.each([
  ['permission is denied', 'denied', {}, 1],
  ['the system shows it', 'granted', {}, 0],
  ['the goal is met', 'denied', buildGoalDays([TEST_DATE]), 0],
])('the foreground reminder when %s', async (_name, permission, records, expectedDialogCount) => {
  await renderAtReminderTime(permission, records);

  expect(screen.queryAllByText('Time to study').length).toBe(expectedDialogCount);
});

test.each([
  ['is not due today', 0, 'Notifications'],
  ['is due tomorrow', DAY_MS, 'Notifications, 1 unread'],
])('a reminder set to a time that has passed %s', async (_name, elapsedMs, expectedLabel) => {
  const { services, advanceTime } = await renderApp('/student/today');
  await act(async () => updateProfile(services, { reminderTime: '08:00' }));

  await advanceTime(elapsedMs);

  expect(screen.getByLabelText(expectedLabel, { includeHiddenElements: true })).toBeOnTheScreen();
});

test('the foreground reminder does not cover the end-of-block sheet', async () => {
  const services = await startTestBlock('10:00', { reminderTime: '10:20' });
  services.adapters.notifier.state.setState({ permission: 'denied' });
  advanceMinutes(services, 30);

  await renderApp('/student/today', { services });

  expect(screen.getByLabelText('Notifications, 1 unread', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.queryAllByText('Time to study', { includeHiddenElements: true }).length).toBe(0);
});

test('the empty list offers to set a reminder', async () => {
  await renderApp('/notifications');

  await pressButton('Set a daily reminder');

  expect(await screen.findByRole('switch')).toBeOnTheScreen();
});
