import { randomUUID } from 'node:crypto';

import { addMinutes } from 'date-fns';
import { describe, expect, test } from 'vitest';

import {
  assignOneTask,
  buildAssignment,
  linkUsers,
  postThreadMessage,
  pullLiveRecords,
  signInCoach,
  signInLinkedPair,
} from '../support/coaching.js';
import { NOW } from '../support/records.js';
import { findTablesContaining } from '../support/table-scan.js';
import { startTestApi } from '../support/test-api.js';

const api = await startTestApi();
const AFTER_UNLINK = addMinutes(NOW, 4).toISOString();

/** Returns a pair with unique names, an assigned task, a withdrawn task and an unread message on each side. */
async function signInActivePair() {
  const names = { coach: randomUUID(), student: randomUUID() };
  const { coach, student, linkId } = await signInLinkedPair(
    api,
    { displayName: names.student },
    { displayName: names.coach },
  );
  const task = await assignOneTask(coach, student);
  const withdrawnTask = await assignOneTask(coach, student);
  await coach.http.delete(`/coach/students/${student.accountId}/tasks/${withdrawnTask.id}`).expect(204);
  await postThreadMessage(coach, linkId);
  await postThreadMessage(student, linkId);
  return { coach, student, linkId, names, task };
}

describe.each(['coach', 'student'] as const)('the %s', (role) => {
  test("unlinks, and the coach's task becomes the student's own", async () => {
    const pair = await signInActivePair();

    await pair[role].http.delete(`/links/${pair.linkId}`).expect(204);

    expect(await pullLiveRecords(pair.student, 'tasks')).toMatchObject([
      { id: pair.task.id, createdBy: pair.student.accountId, coachName: null },
    ]);
  });

  test('deletes the account, and no table keeps its id or name', async () => {
    const pair = await signInActivePair();

    await pair[role].http.delete('/account').expect(204);

    expect(await findTablesContaining(api.database, [pair[role].accountId, pair.names[role]])).toEqual([]);
  });

  test('deletes the account after unlinking, and no table keeps its id or name', async () => {
    const pair = await signInActivePair();
    await pair[role].http.delete(`/links/${pair.linkId}`).expect(204);

    await pair[role].http.delete('/account').expect(204);

    expect(await findTablesContaining(api.database, [pair[role].accountId, pair.names[role]])).toEqual([]);
  });
});

test.each([
  ['coach', 'student'],
  ['student', 'coach'],
] as const)('a %s becomes a %s only without an active link', async (currentRole, role) => {
  const pair = await signInLinkedPair(api);
  const { http } = pair[currentRole];

  const refusal = await http.put('/profile/role').send({ role });
  await http.delete(`/links/${pair.linkId}`);

  expect(refusal).toMatchObject({ status: 409, body: { error: { code: 'has_active_links' } } });
  expect((await http.put('/profile/role').send({ role })).body.role).toBe(role);
});

test("the student can edit a deleted coach's task", async () => {
  const { coach, student, task } = await signInActivePair();
  await coach.http.delete('/account');

  await student.sync({ tasks: [{ ...task, title: '20 soru çöz', updatedAt: AFTER_UNLINK }] });

  expect(await pullLiveRecords(student, 'tasks')).toMatchObject([{ title: '20 soru çöz', coachName: null }]);
});

test("an offline device's read marks do not restore a deleted coach's name", async () => {
  const { coach, student, names } = await signInActivePair();
  const notifications = await pullLiveRecords(student, 'notifications');
  await coach.http.delete('/account');

  const { rejected } = await student.sync({
    notifications: notifications.map((notification) => ({
      ...notification,
      readAt: AFTER_UNLINK,
      updatedAt: AFTER_UNLINK,
    })),
  });

  expect(rejected).toEqual([]);
  expect(await findTablesContaining(api.database, [names.coach])).toEqual([]);
});

test('unlinking keeps only the notification of the link itself', async () => {
  const { coach, student, linkId } = await signInActivePair();

  await coach.http.delete(`/links/${linkId}`);

  expect(await pullLiveRecords(student, 'notifications')).toMatchObject([{ kind: 'coach_linked' }]);
  expect(await pullLiveRecords(coach, 'notifications')).toEqual([]);
});

test("unlinking does not change another coach's task or thread", async () => {
  const { student, linkId } = await signInLinkedPair(api);
  const otherCoach = await signInCoach(api);
  await postThreadMessage(otherCoach, await linkUsers(otherCoach, student));
  await assignOneTask(otherCoach, student);

  await student.http.delete(`/links/${linkId}`);

  expect(await pullLiveRecords(student, 'tasks')).toMatchObject([{ createdBy: otherCoach.accountId }]);
  expect((await student.http.get('/links')).body.links).toMatchObject([
    { partnerId: otherCoach.accountId, unreadCount: 1 },
  ]);
});

test('linking again starts an empty thread', async () => {
  const { coach, student, linkId } = await signInActivePair();
  await coach.http.delete(`/links/${linkId}`);

  const newLinkId = await linkUsers(coach, student);

  expect((await coach.http.get(`/links/${newLinkId}/messages`)).body.messages).toEqual([]);
});

test("assignments racing with an unlink leave no task under the coach's name", async () => {
  const { coach, student, linkId } = await signInLinkedPair(api);
  const sendAssignment = () => coach.http.post('/coach/tasks').send(buildAssignment([student]));

  const responses = await Promise.all([
    sendAssignment(),
    student.http.delete(`/links/${linkId}`),
    sendAssignment(),
    sendAssignment(),
  ]);

  expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
  expect((await pullLiveRecords(student, 'tasks')).filter((task) => task.coachName !== null)).toEqual([]);
});

test('a coach and a student can delete their accounts at the same time', async () => {
  const { coach, student } = await signInActivePair();

  const responses = await Promise.all([coach.http.delete('/account'), student.http.delete('/account')]);

  expect(responses.map(({ status }) => status)).toEqual([204, 204]);
});
