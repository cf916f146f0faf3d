import { updateProfile } from '@/services/account/profile-actions';
import { requestNotificationPermission } from '@/services/notifications/notification-permission';
import { startReminderScheduler } from '@/services/reminders/reminder-scheduler';

import { buildRecord } from '../../support/record-builders';
import { createTestServices, type TestServices } from '../../support/test-services';
import { getInstantMs } from '../../support/test-time';

const GOAL_ENTRY = buildRecord('questionEntries', { solved: 20 });

let services: TestServices;
let stopScheduler: () => void;

function getReminders() {
  return services.adapters.notifier.state.getState().scheduled.reminders;
}

beforeEach(async () => {
  const focusSessions = [buildRecord('focusSessions', { workSeconds: 3000 })];
  services = await createTestServices({ profile: { reminderTime: '20:00' }, records: { focusSessions } });
  stopScheduler = startReminderScheduler(services);
});

afterEach(() => stopScheduler());

test('schedules one reminder a day for 14 days', () => {
  expect(getReminders()).toHaveLength(14);
  expect(getReminders()[0].fireAtMs).toBe(getInstantMs('20:00'));
  expect(getReminders()[13].fireAtMs).toBe(getInstantMs('20:00', '2027-01-21'));
});

test('with both goals met at 18:00 there is no reminder today and one tomorrow', () => {
  services.adapters.clock.setNowMs(getInstantMs('18:00'));

  services.records.saveRecord('questionEntries', GOAL_ENTRY.id, GOAL_ENTRY);

  expect(getReminders()[0].fireAtMs).toBe(getInstantMs('20:00', '2027-01-09'));
});

test("deleting the entry that met the goal restores today's reminder", () => {
  services.records.saveRecord('questionEntries', GOAL_ENTRY.id, GOAL_ENTRY);

  services.records.deleteRecords('questionEntries', [GOAL_ENTRY.id]);

  expect(getReminders()[0].fireAtMs).toBe(getInstantMs('20:00'));
});

test('a time that has passed today starts tomorrow', () => {
  updateProfile(services, { reminderTime: '07:30' });

  expect(getReminders()[0].fireAtMs).toBe(getInstantMs('07:30', '2027-01-09'));
});

test('a language change translates the reminders', () => {
  updateProfile(services, { language: 'tr' });

  expect(getReminders()[0].title).toBe('Çalışma zamanı');
});

test('a new date extends the schedule', () => {
  services.adapters.clock.setNowMs(getInstantMs('00:00', '2027-01-09'));

  services.today.setState('2027-01-09', true);

  expect(getReminders()[13].fireAtMs).toBe(getInstantMs('20:00', '2027-01-22'));
});

test('granting permission schedules the reminders that the system refused', async () => {
  await services.adapters.notifier.clearAll();

  await requestNotificationPermission(services);

  expect(getReminders()).toHaveLength(14);
});

test.each([{ reminderTime: null }, { role: 'coach' }])('the profile change %j cancels the reminders', (changes) => {
  updateProfile(services, changes);

  expect(getReminders()).toEqual([]);
});
