import { getDayProgress } from '@/lib/day-progress';
import { selectStudyHistory } from '@/services/storage/totals-selectors';

import { buildGoalDays } from '../support/record-builders';
import { connectDevice, createServerAccount } from '../support/server-accounts';
import { startTestServer, type TestServer } from '../support/test-server';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.stopServer());

test('a new device derives the streak from the records that it pulls', async () => {
  const account = await createServerAccount(server, { records: buildGoalDays(['2027-01-06', '2027-01-07']) });

  const { store } = await connectDevice(server, account);

  expect(getDayProgress(selectStudyHistory(store.getState()), '2027-01-08').streak).toBe(2);
});
