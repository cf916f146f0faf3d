import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { routes } from '../src/routes.js';
import { COLLECTION_PATHS } from './support/collection-paths.js';
import { signInWithRecords } from './support/populated-account.js';
import { AFTER_CREATION, buildRecord, TODAY } from './support/records.js';
import { startTestApi } from './support/test-api.js';

const api = await startTestApi();

const PUBLIC_PATHS = ['/health', '/auth/request', '/auth/verify'];
const protectedContracts = routes.map((route) => route.contract).filter(({ path }) => !PUBLIC_PATHS.includes(path));

async function signInTwoAccounts() {
  const { user, records } = await signInWithRecords(api);
  return { owner: user, records, otherUser: await api.signIn() };
}

test.each(protectedContracts)('$method $path needs a token', async ({ method, path }) => {
  const response = await api.http[method](path.replace(/\{\w+\}/g, randomUUID()));

  expect(response).toMatchObject({ status: 401, body: { error: { code: 'unauthorized' } } });
});

describe.each(COLLECTION_PATHS)("another account's %s", (collection, path) => {
  test('cannot be listed or read', async () => {
    const { records, otherUser } = await signInTwoAccounts();

    expect((await otherUser.http.get(path)).body.records).toEqual([]);
    expect((await otherUser.http.get(`${path}/${records[collection][0].id}`)).status).toBe(404);
  });

  test('cannot be changed or deleted', async () => {
    const { owner, records, otherUser } = await signInTwoAccounts();
    const record = { ...records[collection][0], ownerId: owner.accountId, updatedAt: AFTER_CREATION };

    await otherUser.http.delete(`${path}/${record.id}`).expect(404);
    await otherUser.http.put(`${path}/${record.id}`).send(record);
    await otherUser.sync({ [collection]: [record] });

    expect((await owner.sync()).changes).toEqual(records);
  });
});

test("another account's profile cannot be read or changed", async () => {
  const { owner, records, otherUser } = await signInTwoAccounts();

  await otherUser.http.get('/profile').expect(404);
  await otherUser.http
    .put('/profile')
    .send({ ...records.profiles[0], updatedAt: AFTER_CREATION })
    .expect(403);
  await otherUser.http.put('/profile/role').send({ role: 'coach' }).expect(404);

  expect((await owner.sync()).changes.profiles).toEqual(records.profiles);
});

test("sync pulls none of another account's records", async () => {
  const { otherUser } = await signInTwoAccounts();
  const decks = Array.from({ length: 20 }, () => buildRecord('decks'));
  await otherUser.sync({ decks });

  expect((await otherUser.sync()).changes).toEqual({ decks });
});

test("another account's subject is no valid parent", async () => {
  const { records, otherUser } = await signInTwoAccounts();

  const { rejected } = await otherUser.sync({ topics: [buildRecord('topics', { subjectId: records.subjects[0].id })] });

  expect(rejected).toMatchObject([{ code: 'parent_missing' }]);
});

test("daily stats include nothing of another account's study", async () => {
  const { otherUser } = await signInTwoAccounts();
  await otherUser.sync({ mockExams: [buildRecord('mockExams')] });

  const { body } = await otherUser.http.get('/daily-stats').query({ from: TODAY, to: TODAY });

  expect(body.days).toMatchObject([{ minutes: 0, questions: 60 }]);
});
