import { expect, test } from 'vitest';

import { getAccount } from '../src/features/account/store.js';
import { buildSyncRequest } from './support/api-client.js';
import { signInWithRecords } from './support/populated-account.js';
import { AFTER_CREATION, buildRecord } from './support/records.js';
import { startTestApi } from './support/test-api.js';

const api = await startTestApi();

test('the profile includes the email address, the time zone and the latest goal', async () => {
  const { user, records } = await signInWithRecords(api);
  await user.sync({
    goalRevisions: [buildRecord('goalRevisions', { effectiveDate: '2027-01-01', dailyMinutesGoal: 10 })],
  });

  const { body } = await user.http.get('/profile');

  expect(body).toEqual({
    ...records.profiles[0],
    email: user.email,
    timezone: 'Europe/Istanbul',
    dailyMinutesGoal: 50,
    dailyQuestionsGoal: 20,
  });
});

test('PUT /profile creates the profile with its role', async () => {
  const user = await api.signIn();
  const profile = buildRecord('profiles', { id: user.accountId, role: 'coach' });

  await user.http.put('/profile').send(profile).expect(200, profile);

  expect((await user.http.get('/profile')).body).toMatchObject({ role: 'coach', dailyMinutesGoal: null });
});

test.each([
  ['America/New_York', 'America/New_York'],
  ['Mars/Olympus', 'Europe/Istanbul'],
  ['', 'Europe/Istanbul'],
  ['UTC\0', 'Europe/Istanbul'],
])('a sync from the zone %j leaves the zone %s', async (timezone, expectedTimezone) => {
  const { user } = await signInWithRecords(api);

  await user.http
    .post('/sync')
    .send({ ...buildSyncRequest(), timezone })
    .expect(200);

  expect((await user.http.get('/profile')).body.timezone).toBe(expectedTimezone);
});

test('a sync records its time', async () => {
  const { user } = await signInWithRecords(api);
  api.clock.setTime(new Date('2027-01-10T12:00:00Z'));

  await user.sync();

  const { lastSyncedAt } = await getAccount(api.database, user.accountId);
  expect(lastSyncedAt?.toISOString()).toMatch(/^2027-01-10T12:/);
});

test('a role change reaches the devices and keeps the study data', async () => {
  const { user, records, cursor } = await signInWithRecords(api);

  const { body } = await user.http.put('/profile/role').send({ role: 'coach' });

  expect(body.role).toBe('coach');
  expect((await user.sync({}, cursor)).changes).toEqual({ profiles: [body] });
  expect((await user.sync()).changes).toEqual({ ...records, profiles: [body] });
});

test('a setting edited offline before a role change survives it', async () => {
  const { user, records } = await signInWithRecords(api);
  await user.http.put('/profile/role').send({ role: 'coach' });

  await user.sync({ profiles: [{ ...records.profiles[0], workMin: 40, updatedAt: AFTER_CREATION }] });

  expect((await user.http.get('/profile')).body).toMatchObject({ role: 'coach', workMin: 40 });
});
