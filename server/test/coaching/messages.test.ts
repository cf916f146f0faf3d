import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { postThreadMessage, pullLiveRecords, signInLinkedPair } from '../support/coaching.js';
import { startTestApi } from '../support/test-api.js';

const api = await startTestApi();

test("a message is the thread's last, and unread for its recipient only", async () => {
  const { coach, student, linkId } = await signInLinkedPair(api);
  await postThreadMessage(student, linkId, 'Hocam');

  const id = await postThreadMessage(student, linkId, 'Deneme bitti');

  const lastMessage = { id, linkId, senderId: student.accountId, body: 'Deneme bitti', readAt: null };
  expect((await coach.http.get('/links')).body.links).toMatchObject([{ lastMessage, unreadCount: 2 }]);
  expect((await student.http.get('/links')).body.links).toMatchObject([{ lastMessage, unreadCount: 0 }]);
});

test.each([
  ['1 character', 'a', 200],
  ['1000 characters', 'ş'.repeat(1000), 200],
  ['1001 characters', 'a'.repeat(1001), 400],
  ['no character', '', 400],
  ['only whitespace', ' \n', 400],
  ['a NUL', 'a\0', 400],
])('a body with %s', async (_description, body, expectedStatus) => {
  const { student, linkId } = await signInLinkedPair(api);

  const response = await student.http.post(`/links/${linkId}/messages`).send({ id: randomUUID(), body });

  expect(response.status).toBe(expectedStatus);
});

test('a retried send stores and pushes once', async () => {
  const { coach, student, linkId } = await signInLinkedPair(api);
  const message = { id: randomUUID(), body: 'Merhaba' };
  const sendRequest = () => student.http.post(`/links/${linkId}/messages`).send(message).expect(200);

  const [first, second] = await Promise.all([sendRequest(), sendRequest()]);

  expect(second.body).toEqual(first.body);
  expect((await coach.http.get(`/links/${linkId}/messages`)).body.messages).toEqual([first.body]);
  expect(api.sentPushes.filter((push) => push.profileId === coach.accountId)).toEqual([
    { profileId: coach.accountId, title: 'Ayşe', body: 'Merhaba', url: `/messages/${linkId}` },
  ]);
});

test("the id of the partner's message cannot be reused", async () => {
  const { coach, student, linkId } = await signInLinkedPair(api);
  const id = await postThreadMessage(student, linkId);

  expect((await coach.http.post(`/links/${linkId}/messages`).send({ id, body: 'Selam' })).status).toBe(403);
});

test('a new message does not shift the next page', async () => {
  const { coach, student, linkId } = await signInLinkedPair(api);
  await postThreadMessage(student, linkId, '1');
  await postThreadMessage(coach, linkId, '2');
  await postThreadMessage(student, linkId, '3');
  const firstPage = await coach.http.get(`/links/${linkId}/messages`).query({ limit: 2 });
  await postThreadMessage(student, linkId, '4');

  const secondPage = await coach.http
    .get(`/links/${linkId}/messages`)
    .query({ limit: 2, cursor: firstPage.body.nextCursor });

  expect(firstPage.body.messages).toMatchObject([{ body: '3' }, { body: '2' }]);
  expect(secondPage.body).toMatchObject({ messages: [{ body: '1' }], nextCursor: null });
});

test('unread messages share one notification', async () => {
  const { coach, student, linkId } = await signInLinkedPair(api);

  await Promise.all([postThreadMessage(student, linkId), postThreadMessage(student, linkId)]);

  expect(await pullLiveRecords(coach, 'notifications')).toMatchObject([
    { kind: 'message', parameters: { linkId, senderName: 'Ayşe' }, readAt: null },
  ]);
});

test("a read mark covers the partner's messages and the notification", async () => {
  const { coach, student, linkId } = await signInLinkedPair(api);
  await postThreadMessage(student, linkId);
  const lastMessageId = await postThreadMessage(coach, linkId);

  await coach.http.put(`/links/${linkId}/read-mark`).send({ lastMessageId }).expect(204);

  expect((await student.http.get(`/links/${linkId}/messages`)).body.messages).toMatchObject([
    { readAt: null },
    { readAt: expect.any(String) },
  ]);
  expect(await pullLiveRecords(coach, 'notifications')).toMatchObject([{ readAt: expect.any(String) }]);
});

test('a message that arrived after lastMessageId stays unread', async () => {
  const { coach, student, linkId } = await signInLinkedPair(api);
  const lastMessageId = await postThreadMessage(student, linkId);
  await postThreadMessage(student, linkId);

  await coach.http.put(`/links/${linkId}/read-mark`).send({ lastMessageId });

  expect((await coach.http.get('/links')).body.links).toMatchObject([{ unreadCount: 1 }]);
  expect(await pullLiveRecords(coach, 'notifications')).toMatchObject([{ readAt: null }]);
});

test('a message in a read thread creates a new notification', async () => {
  const { coach, student, linkId } = await signInLinkedPair(api);
  await coach.http.put(`/links/${linkId}/read-mark`).send({ lastMessageId: await postThreadMessage(student, linkId) });

  await postThreadMessage(student, linkId);

  expect(await pullLiveRecords(coach, 'notifications')).toMatchObject([
    { readAt: expect.any(String) },
    { readAt: null },
  ]);
});

test('a long message is pushed as a preview that splits no emoji', async () => {
  const { student, linkId } = await signInLinkedPair(api);

  await postThreadMessage(student, linkId, `a${'🎉'.repeat(400)}`);

  expect(api.sentPushes.at(-1)?.body).toBe(`a${'🎉'.repeat(99)}…`);
});
