import { selectUnsyncedRows } from '@/services/sync/upload-queue';

import { createFakeAdapters } from '../../support/fake-adapters';
import { ApiFailure } from '../../support/fake-api';
import { TEST_ACCOUNT_ID } from '../../support/record-builders';
import { createTestServices, launchServices, restartServices } from '../../support/test-services';

describe('with an expired token', () => {
  async function createExpiredServices() {
    const services = await createTestServices({ api: { 'POST /sync': new ApiFailure(401, 'unauthorized') } });
    services.records.createRecord('decks', { title: 'Optics', topicId: null });
    await Promise.allSettled([services.sync.syncNow()]);
    return services;
  }

  test('asks for a new sign-in', async () => {
    const { account } = await createExpiredServices();

    expect(account.status.getState().isTokenExpired).toBe(true);
  });

  test('keeps the upload queue when the same account signs in', async () => {
    const { account, store } = await createExpiredServices();

    await account.openSession({ token: 'new-token', accountId: TEST_ACCOUNT_ID, email: 'deniz@example.com' });

    expect(selectUnsyncedRows(store.getState())).toMatchObject([{ record: { title: 'Optics' } }]);
  });

  test('does not pass the upload queue to another account', async () => {
    const { account, store } = await createExpiredServices();

    await account.openSession({ token: 'new-token', accountId: 'another-account', email: 'ada@example.com' });

    expect(selectUnsyncedRows(store.getState())).toEqual([]);
  });
});

test('removes local data when the server reports that the account was deleted', async () => {
  const services = await createTestServices({ api: { 'POST /sync': new ApiFailure(401, 'account_deleted') } });

  await Promise.allSettled([services.sync.syncNow()]);
  await new Promise(setImmediate);

  expect(await services.adapters.storage.getAllKeys()).toEqual(['tane/device']);
});

test('keeps the theme and language after sign-out', async () => {
  const services = await createTestServices({ profile: { theme: 'neon', language: 'tr' } });

  await services.account.closeSession();
  const { device } = await restartServices(services);

  expect(device.settings.getState()).toEqual({ account: null, theme: 'neon', language: 'tr' });
});

test('deletes a token that survived a reinstall', async () => {
  const adapters = createFakeAdapters();
  await adapters.tokenStorage.writeToken('old-token');

  await launchServices(adapters);

  expect(await adapters.tokenStorage.readToken()).toBeNull();
});

test('does not treat a Keychain read error as a sign-out', async () => {
  const { adapters, account, sync } = await createTestServices({ api: {} });
  jest.spyOn(adapters.tokenStorage, 'readToken').mockRejectedValue(new Error('device is locked'));

  await expect(sync.syncNow()).rejects.toThrow('device is locked');

  expect(account.status.getState().isTokenExpired).toBe(false);
});

test.each([
  ['is not JSON', '{"formatVersion":1,"da'],
  ['has an unknown format version', '{"formatVersion":2,"data":{}}'],
])('fails to load and writes nothing when a value %s', async (_description, value) => {
  const services = await createTestServices();
  const { values } = services.adapters.storage;
  values.set(`tane/accounts/${TEST_ACCOUNT_ID}/subjects/2027-01.0`, value);
  const expectedValues = new Map(values);
  jest.spyOn(console, 'warn').mockImplementation();

  const { account } = await restartServices(services);

  expect(account.status.getState().loadStatus).toBe('failed');
  expect(values).toEqual(expectedValues);
});
