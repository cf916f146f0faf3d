import { randomUUID } from 'node:crypto';

import { addMinutes } from 'date-fns';
import { expect, test } from 'vitest';

import { AFTER_CREATION, BEFORE_CREATION, buildRecord, CREATED_AT, NOW } from '../support/records.js';
import { startTestApi } from '../support/test-api.js';

const api = await startTestApi();

test('the newer write wins', async () => {
  const user = await api.signIn();
  const subject = buildRecord('subjects');
  const renamedSubject = { ...subject, name: 'Fizik', updatedAt: AFTER_CREATION };
  await user.sync({ subjects: [subject] });

  await user.sync({ subjects: [renamedSubject] });

  expect((await user.sync()).changes).toEqual({ subjects: [renamedSubject] });
});

test.each([
  ['an older', BEFORE_CREATION],
  ['a tied', CREATED_AT],
])('%s write loses and receives the stored record', async (_description, updatedAt) => {
  const user = await api.signIn();
  const subject = buildRecord('subjects');
  const { cursor } = await user.sync({ subjects: [subject] });

  const result = await user.sync({ subjects: [{ ...subject, name: 'Fizik', updatedAt }] }, cursor);

  expect(result).toMatchObject({ cursor, changes: { subjects: [subject] }, rejected: [] });
});

test('a push that is retried after a lost response stores and returns each record once', async () => {
  const user = await api.signIn();
  const subject = buildRecord('subjects');
  const changes = { subjects: [subject], questionEntries: [buildRecord('questionEntries', { subjectId: subject.id })] };
  const { cursor } = await user.sync(changes);

  const retryResult = await user.sync(changes);

  expect(retryResult).toMatchObject({ cursor, changes });
});

test('of two records with one id in a batch, the newer is stored', async () => {
  const user = await api.signIn();
  const subject = buildRecord('subjects');
  const renamedSubject = { ...subject, name: 'Fizik', updatedAt: AFTER_CREATION };

  await user.sync({ subjects: [renamedSubject, subject] });

  expect((await user.sync()).changes).toEqual({ subjects: [renamedSubject] });
});

test('a second creation of one id keeps the first createdAt and returns the result', async () => {
  const user = await api.signIn();
  const goal = buildRecord('goalRevisions');
  const laterGoal = { ...goal, dailyMinutesGoal: 90, createdAt: AFTER_CREATION, updatedAt: AFTER_CREATION };
  const { cursor } = await user.sync({ goalRevisions: [goal] });

  const { changes } = await user.sync({ goalRevisions: [laterGoal] }, cursor);

  expect(changes).toEqual({ goalRevisions: [{ ...laterGoal, createdAt: CREATED_AT }] });
});

test.each([
  [4, []],
  [7, [{ code: 'clock_skew' }]],
])('an updatedAt %i minutes ahead gives the rejections %j', async (minutesAhead, expectedRejections) => {
  const user = await api.signIn();
  const subject = buildRecord('subjects', { updatedAt: addMinutes(NOW, minutesAhead).toISOString() });

  const { rejected } = await user.sync({ subjects: [subject] });

  expect(rejected).toMatchObject(expectedRejections);
});

test('a createdAt in the future is accepted', async () => {
  const user = await api.signIn();

  const { rejected } = await user.sync({
    subjects: [buildRecord('subjects', { createdAt: '2030-01-01T00:00:00.000Z' })],
  });

  expect(rejected).toEqual([]);
});

test.each([
  ['topics', {}],
  ['focusSessions', {}],
  ['questionEntries', {}],
  ['tasks', { topicId: randomUUID() }],
  ['taskCompletions', {}],
  ['decks', { topicId: randomUUID() }],
  ['cards', {}],
  ['quizAttempts', { deckId: randomUUID() }],
] as const)('a record of %s without its parent is rejected as parent_missing', async (collection, fields) => {
  const user = await api.signIn();
  const record = buildRecord(collection, fields);

  const { rejected } = await user.sync({ [collection]: [record] });

  expect(rejected).toEqual([{ collection, id: record.id, code: 'parent_missing' }]);
});

test('an entry is accepted under a deleted subject and a session that has not synced', async () => {
  const user = await api.signIn();
  const subject = buildRecord('subjects', { deletedAt: CREATED_AT });
  const entry = buildRecord('questionEntries', { subjectId: subject.id, sessionId: randomUUID() });
  await user.sync({ subjects: [subject] });

  await user.sync({ questionEntries: [entry] });

  expect((await user.sync()).changes.questionEntries).toEqual([entry]);
});
