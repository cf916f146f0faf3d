import { updateProfile } from '@/services/account/profile-actions';
import { changeAccountRole, deleteAccountEverywhere } from '@/services/settings/account-actions';
import { selectProfile } from '@/services/storage/record-selectors';
import { selectUnsyncedRows } from '@/services/sync/upload-queue';

import { buildRecord, TEST_ACCOUNT_ID } from '../../support/record-builders';
import { createTestServices, type TestServices } from '../../support/test-services';

const COACH_PROFILE = buildRecord('profiles', { id: TEST_ACCOUNT_ID, role: 'coach' });

test('applies the new role without queueing an upload', async () => {
  const services = await createTestServices({ api: { 'PUT /profile/role': COACH_PROFILE } });

  await changeAccountRole(services, 'coach');

  expect(selectProfile(services.store.getState())?.role).toBe('coach');
  expect(selectUnsyncedRows(services.store.getState())).toEqual([]);
});

test('keeps a setting that was edited during the role request', async () => {
  function respondAfterEdit() {
    updateProfile(services, { theme: 'neon' });
    return COACH_PROFILE;
  }
  const services: TestServices = await createTestServices({ api: { 'PUT /profile/role': respondAfterEdit } });

  await changeAccountRole(services, 'coach');

  expect(selectUnsyncedRows(services.store.getState())).toMatchObject([{ record: { role: 'coach', theme: 'neon' } }]);
});

test('keeps the role while offline', async () => {
  const services = await createTestServices();

  await expect(changeAccountRole(services, 'coach')).rejects.toThrow('Network Error');

  expect(selectProfile(services.store.getState())?.role).toBe('student');
});

test('removes the stored data and the token after deletion', async () => {
  const services = await createTestServices({ api: { 'DELETE /account': '' } });

  await deleteAccountEverywhere(services);

  expect(await services.adapters.storage.getAllKeys()).toEqual(['tane/device']);
  expect(await services.adapters.tokenStorage.readToken()).toBeNull();
});
