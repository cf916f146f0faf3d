import { screen } from '@testing-library/react-native';

import { selectRecords } from '@/services/storage/record-selectors';

import { createFakeAdapters } from '../../support/fake-adapters';
import { pressButton } from '../../support/press-button';
import { buildGoalDays, buildRecord } from '../../support/record-builders';
import { renderApp } from '../../support/render-app';
import { HOUR_MS, TEST_DATE } from '../../support/test-time';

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
