import { addDays } from 'date-fns';
import { expect, test } from 'vitest';

import { authTokens } from '../../src/db/schema/index.js';
import { buildSyncRequest, createApiClient, type ApiClient } from '../support/api-client.js';
import { NOW } from '../support/records.js';
import { startTestApi } from '../support/test-api.js';

const api = await startTestApi();

async function getSyncStatus(client: ApiClient): Promise<number> {
  return (await client.http.post('/sync').send(buildSyncRequest())).status;
}

test('an unknown token is refused', async () => {
  expect(await getSyncStatus(createApiClient(api.apiUrl, 'unknown'))).toBe(401);
});

test.each([
  [89, 200],
  [91, 401],
])('a token idle for %i days gets %i', async (idleDays, expectedStatus) => {
  const user = await api.signIn();

  api.clock.setTime(addDays(NOW, idleDays));

  expect(await getSyncStatus(user)).toBe(expectedStatus);
});

test('using a token restarts its 90 days', async () => {
  const user = await api.signIn();
  api.clock.setTime(addDays(NOW, 80));
  await user.sync();

  api.clock.setTime(addDays(NOW, 160));

  expect(await getSyncStatus(user)).toBe(200);
});

test("signing out revokes only that device's token", async () => {
  const phone = await api.signIn();
  const tablet = await api.signIn(phone.email);

  await phone.http.post('/auth/sign-out').expect(204);

  expect([await getSyncStatus(phone), await getSyncStatus(tablet)]).toEqual([401, 200]);
});

test('the token itself is not stored', async () => {
  const user = await api.signIn();

  const storedText = JSON.stringify(await api.database.select().from(authTokens));

  expect(storedText).toContain(user.accountId);
  expect(storedText).not.toContain(user.token);
});
