import { addDays } from 'date-fns';
import { getTableName } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { collections } from '../src/features/records/collections.js';
import { signInWithRecords } from './support/populated-account.js';
import { NOW } from './support/records.js';
import { findTablesContaining } from './support/table-scan.js';
import { startTestApi } from './support/test-api.js';

const api = await startTestApi();

test('deletion leaves no reference to the account in any table', async () => {
  const { user } = await signInWithRecords(api);
  await api.http.post('/auth/request').send({ email: user.email, language: 'en' });
  const tablesBefore = await findTablesContaining(api.database, [user.accountId, user.email]);

  await user.http.delete('/account').expect(204);

  const recordTables = Object.values(collections).map(({ table }) => getTableName(table));
  expect(tablesBefore).toEqual(
    [...recordTables, 'accounts', 'auth_tokens', 'catalog_totals', 'daily_stats', 'sign_in_codes'].sort(),
  );
  expect(await findTablesContaining(api.database, [user.accountId, user.email])).toEqual([]);
});

test('deletion keeps the records of another account that uses the same ids', async () => {
  const { user, records } = await signInWithRecords(api);
  const deletedUser = await api.signIn();
  await deletedUser.sync(records);

  await deletedUser.http.delete('/account').expect(204);

  expect((await user.sync()).changes).toEqual(records);
});

test.each([
  [1, 'account_deleted'],
  [91, 'unauthorized'],
])('%i days after the deletion, another device receives %s', async (elapsedDays, code) => {
  const phone = await api.signIn();
  const tablet = await api.signIn(phone.email);
  await phone.http.delete('/account');
  api.clock.setTime(addDays(NOW, elapsedDays));

  const response = await tablet.http.get('/subjects');

  expect(response).toMatchObject({ status: 401, body: { error: { code } } });
});

test('the address of a deleted account starts a new, empty account', async () => {
  const { user } = await signInWithRecords(api);
  await user.http.delete('/account');

  const newUser = await api.signIn(user.email);

  expect(newUser.accountId).not.toBe(user.accountId);
  expect((await newUser.sync()).changes).toEqual({});
});
