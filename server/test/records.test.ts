import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { COLLECTION_PATHS } from './support/collection-paths.js';
import { signInWithRecords } from './support/populated-account.js';
import { AFTER_CREATION, BEFORE_CREATION, buildRecord } from './support/records.js';
import { startTestApi } from './support/test-api.js';

const api = await startTestApi();

describe.each(COLLECTION_PATHS)('%s at %s', (collection, path) => {
  test('lists and reads a synced record', async () => {
    const { user, records } = await signInWithRecords(api);
    const [record] = records[collection];

    expect((await user.http.get(path)).body).toEqual({ records: [record], nextCursor: null });
    expect((await user.http.get(`${path}/${record.id}`)).body).toEqual(record);
  });

  test('a write reaches the devices through sync', async () => {
    const { user, records, cursor } = await signInWithRecords(api);
    const record = { ...records[collection][0], updatedAt: AFTER_CREATION };

    await user.http.put(`${path}/${record.id}`).send(record).expect(200, record);

    expect((await user.sync({}, cursor)).changes).toEqual({ [collection]: [record] });
  });

  test('a deletion hides the record and syncs as a tombstone', async () => {
    const { user, records, cursor } = await signInWithRecords(api);
    const [{ id }] = records[collection];

    await user.http.delete(`${path}/${id}`).expect(204);

    expect((await user.http.get(path)).body.records).toEqual([]);
    expect((await user.http.get(`${path}/${id}`)).status).toBe(404);
    expect((await user.sync({}, cursor)).changes[collection]).toMatchObject([{ id, deletedAt: expect.any(String) }]);
  });
});

test('pages follow each other in id order', async () => {
  const user = await api.signIn();
  const ids = [randomUUID(), randomUUID(), randomUUID(), randomUUID()].sort();
  const subjects = ids.map((id) => buildRecord('subjects', { id }));
  await user.sync({ subjects: subjects.toReversed() });

  const firstPage = await user.http.get('/subjects').query({ limit: 2 });
  const secondPage = await user.http.get('/subjects').query({ limit: 2, cursor: firstPage.body.nextCursor });

  expect(firstPage.body).toEqual({ records: subjects.slice(0, 2), nextCursor: ids[1] });
  expect(secondPage.body).toEqual({ records: subjects.slice(2), nextCursor: null });
});

test('repeating a creation succeeds and stores one record', async () => {
  const user = await api.signIn();
  const subject = buildRecord('subjects');

  await user.http.put(`/subjects/${subject.id}`).send(subject).expect(200);
  await user.http.put(`/subjects/${subject.id}`).send(subject).expect(200);

  expect((await user.http.get('/subjects')).body.records).toEqual([subject]);
});

test('a deletion wins against a record stamped ahead of the server', async () => {
  const user = await api.signIn();
  const subject = buildRecord('subjects', { updatedAt: '2027-01-08T09:04:00.000Z' });
  await user.sync({ subjects: [subject] });

  await user.http.delete(`/subjects/${subject.id}`).expect(204);

  expect((await user.sync()).changes.subjects).toMatchObject([{ deletedAt: '2027-01-08T09:04:00.001Z' }]);
});

test.each([
  ['correct above solved', 400, 'invalid_request', { solved: 10, correct: 12 }],
  ['an id that differs from the path', 400, 'invalid_request', { id: randomUUID() }],
  ['an older updatedAt', 409, 'stale_record', { updatedAt: BEFORE_CREATION }],
  ['a future updatedAt', 409, 'clock_skew', { updatedAt: '2027-01-09T00:00:00.000Z' }],
  ['an unknown topic', 409, 'parent_missing', { topicId: randomUUID() }],
])('a write with %s gets %i %s', async (_description, status, code, fields) => {
  const { user, records } = await signInWithRecords(api);
  const [entry] = records.questionEntries;

  const response = await user.http
    .put(`/question-entries/${entry.id}`)
    .send({ ...entry, updatedAt: AFTER_CREATION, ...fields });

  expect(response).toMatchObject({ status, body: { error: { code } } });
});
