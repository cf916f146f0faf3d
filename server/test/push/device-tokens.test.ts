import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns';
import { expect, test } from 'vitest';

import { listDeviceTokens } from '../../src/features/push/device-tokens.js';
import { NOW } from '../support/records.js';
import { findTablesContaining } from '../support/table-scan.js';
import { startTestApi, type TestUser } from '../support/test-api.js';

const api = await startTestApi();

async function registerToken(user: TestUser, token: string = randomUUID()): Promise<string> {
  await user.http.put('/device-token').send({ token, platform: 'android' }).expect(204);
  return token;
}

async function listTokens(user: TestUser): Promise<string[]> {
  return (await listDeviceTokens(api.database, [user.accountId], api.clock.now())).map((device) => device.token);
}

test('a session keeps only its latest token', async () => {
  const user = await api.signIn();
  await registerToken(user);

  const token = await registerToken(user);

  expect(await listTokens(user)).toEqual([token]);
});

test('a token moves to the account that registered it last', async () => {
  const [previousUser, user] = await Promise.all([api.signIn(), api.signIn()]);

  const token = await registerToken(user, await registerToken(previousUser));

  expect([await listTokens(previousUser), await listTokens(user)]).toEqual([[], [token]]);
});

test("sign-out removes only that device's token", async () => {
  const phone = await api.signIn();
  await registerToken(phone);
  const tabletToken = await registerToken(await api.signIn(phone.email));

  await phone.http.post('/auth/sign-out');

  expect(await listTokens(phone)).toEqual([tabletToken]);
});

test("an expired session's token is not used", async () => {
  const user = await api.signIn();
  await registerToken(user);

  api.clock.setTime(addDays(NOW, 91));

  expect(await listTokens(user)).toEqual([]);
});

test('account deletion removes the token', async () => {
  const user = await api.signIn();
  const token = await registerToken(user);

  await user.http.delete('/account');

  expect(await findTablesContaining(api.database, [token])).toEqual([]);
});

test.each(['', 'a/b', 'a b', 'a'.repeat(1025)])('malformed token %# is refused', async (token) => {
  const user = await api.signIn();

  expect((await user.http.put('/device-token').send({ token, platform: 'ios' })).status).toBe(400);
});
