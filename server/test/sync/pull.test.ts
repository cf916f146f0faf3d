import { expect, test } from 'vitest';

import { rotateEpoch } from '../../src/features/sync/cursor.js';
import { AFTER_CREATION, buildRecord, buildRecordSet } from '../support/records.js';
import { startTestApi } from '../support/test-api.js';

const api = await startTestApi();

function buildSubjects(count: number) {
  return Array.from({ length: count }, () => buildRecord('subjects'));
}

test('a new device receives every collection exactly as it was pushed', async () => {
  const user = await api.signIn();
  const records = buildRecordSet(user.accountId);
  await user.sync(records);

  const result = await user.sync();

  expect(result).toMatchObject({ hasMore: false, remainingCount: 0, hasEpochChanged: false, rejected: [] });
  expect(result.changes).toEqual(records);
});

test('a new device receives 200 sessions and a goal of 120 minutes', async () => {
  const phone = await api.signIn();
  const subject = buildRecord('subjects');
  await phone.sync({
    subjects: [subject],
    goalRevisions: [buildRecord('goalRevisions', { dailyMinutesGoal: 120 })],
    focusSessions: Array.from({ length: 200 }, () => buildRecord('focusSessions', { subjectId: subject.id })),
  });
  const tablet = await api.signIn(phone.email);

  const { changes } = await tablet.sync();

  expect(changes.focusSessions).toHaveLength(200);
  expect(changes.goalRevisions).toMatchObject([{ dailyMinutesGoal: 120 }]);
});

test('an accepted record is neither echoed nor pulled later', async () => {
  const user = await api.signIn();

  const push = await user.sync({ subjects: buildSubjects(1) });
  const pull = await user.sync({}, push.cursor);

  expect([push.changes, pull.changes]).toEqual([{}, {}]);
});

test("a push also pulls another device's earlier change", async () => {
  const user = await api.signIn();
  const { cursor } = await user.sync({ subjects: buildSubjects(1) });
  const otherDeviceChanges = { subjects: buildSubjects(1) };
  await user.sync(otherDeviceChanges);

  const { changes } = await user.sync({ subjects: buildSubjects(1) }, cursor);

  expect(changes).toEqual(otherDeviceChanges);
});

test('a deletion is pulled as a tombstone', async () => {
  const user = await api.signIn();
  const subject = buildRecord('subjects');
  const tombstone = { ...subject, updatedAt: AFTER_CREATION, deletedAt: AFTER_CREATION };
  const { cursor } = await user.sync({ subjects: [subject] });
  await user.sync({ subjects: [tombstone] });

  const { changes } = await user.sync({}, cursor);

  expect(changes).toEqual({ subjects: [tombstone] });
});

test('a page holds 500 records across collections, and the next page the rest', async () => {
  const user = await api.signIn();
  const decks = Array.from({ length: 300 }, () => buildRecord('decks'));
  const subjects = buildSubjects(300);
  await user.sync({ decks });
  await user.sync({ subjects });

  const firstPage = await user.sync();
  const secondPage = await user.sync({}, firstPage.cursor);

  expect(firstPage).toMatchObject({
    hasMore: true,
    remainingCount: 100,
    changes: { decks, subjects: subjects.slice(0, 200) },
  });
  expect(secondPage).toMatchObject({ hasMore: false, remainingCount: 0, changes: { subjects: subjects.slice(200) } });
});

test('a push between pages skips no stored record', async () => {
  const user = await api.signIn();
  const deck = buildRecord('decks');
  await user.sync({ subjects: buildSubjects(500) });
  await user.sync({ decks: [deck] });

  const firstPage = await user.sync({ subjects: buildSubjects(1) });
  const secondPage = await user.sync({}, firstPage.cursor);

  expect(secondPage.changes.decks).toEqual([deck]);
});

test('after an epoch rotation, an old cursor pulls from the start once', async () => {
  const user = await api.signIn();
  const subjects = buildSubjects(2);
  const { cursor } = await user.sync({ subjects });
  await rotateEpoch(api.database);

  const firstResult = await user.sync({}, cursor);
  const secondResult = await user.sync({}, firstResult.cursor);

  expect(firstResult).toMatchObject({ hasEpochChanged: true, changes: { subjects } });
  expect(secondResult.hasEpochChanged).toBe(false);
});

test.each([':2', ':99999999999999999999999', ':-1', ':1e3', ''])(
  'a cursor ending in "%s", which the database did not issue, is read as another epoch',
  async (suffix) => {
    const user = await api.signIn();
    const subjects = buildSubjects(1);
    const { cursor } = await user.sync({ subjects });

    const result = await user.sync({}, cursor.replace(/:1$/, suffix));

    expect(result).toMatchObject({ hasEpochChanged: true, changes: { subjects } });
  },
);

test("the response carries the server's time", async () => {
  const user = await api.signIn();
  api.clock.setTime(new Date('2027-02-01T10:00:00Z'));

  const { serverTime } = await user.sync();

  expect(serverTime).toMatch(/^2027-02-01T10:\d\d:\d\d\.\d{3}Z$/);
});

test.each(['NULL', '{a,"b"}', ' \\" \\\\ ', "'; --", '🙂\n\t'])('the text %j is pulled unchanged', async (text) => {
  const user = await api.signIn();
  const changes = {
    subjects: [buildRecord('subjects', { name: text })],
    notifications: [buildRecord('notifications', { parameters: { title: text } })],
  };

  await user.sync(changes);

  expect((await user.sync()).changes).toEqual(changes);
});
