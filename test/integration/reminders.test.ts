import { buildReminderEntry } from '@/lib/reminders/reminder-entry';
import { markNotificationsRead } from '@/services/inbox/inbox-actions';
import { selectNewestNotifications } from '@/services/inbox/inbox-selectors';

import { connectDevice, createServerAccount } from '../support/server-accounts';
import { startTestServer, type TestServer } from '../support/test-server';
import { TEST_DATE } from '../support/test-time';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.stopServer());

test('a reminder that two offline devices read is stored once, as read', async () => {
  const account = await createServerAccount(server);
  const phone = await connectDevice(server, account);
  const tablet = await connectDevice(server, account);
  markNotificationsRead(phone, [buildReminderEntry('09:00', TEST_DATE)]);
  markNotificationsRead(tablet, [buildReminderEntry('09:30', TEST_DATE)]);

  await phone.sync.syncNow();
  await tablet.sync.syncNow();

  expect(selectNewestNotifications(tablet.store.getState(), 10)).toMatchObject([{ readAt: expect.any(String) }]);
});
