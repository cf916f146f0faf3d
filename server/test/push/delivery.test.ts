import { randomBytes } from 'node:crypto';

import { sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';

import { runTransaction } from '../../src/db/database.js';
import { deliverPush, type PushContext } from '../../src/features/push/delivery.js';
import { listDeviceTokens } from '../../src/features/push/device-tokens.js';
import { startPushQueue } from '../../src/features/push/queue.js';
import { createLogger } from '../../src/lib/logger.js';
import { createApiClient } from '../support/api-client.js';
import { buildAssignment, signInLinkedPair } from '../support/coaching.js';
import { startApnsMock, startFcmMock } from '../support/push-mocks.js';
import { startTestApi, type TestUser } from '../support/test-api.js';

const MESSAGE = { title: 'Yeni görev', body: 'Murat: 40 soru çöz', url: '/student/tasks' };
const FCM_ERROR_TYPE = 'type.googleapis.com/google.firebase.fcm.v1.FcmError';

const api = await startTestApi();
const mocks = { ios: await startApnsMock(), android: await startFcmMock() };
const pushContext: PushContext = {
  ...api.context,
  logger: createLogger('silent'),
  transports: new Map([
    ['ios', mocks.ios.transport],
    ['android', mocks.android.transport],
  ]),
};
const pushQueue = await startPushQueue(pushContext, 1);

afterAll(async () => {
  await pushQueue.close();
  await Promise.all([mocks.ios.close(), mocks.android.close()]);
});

async function registerDevice(platform: keyof typeof mocks, email?: string) {
  const user = await api.signIn(email);
  const token = randomBytes(32).toString('hex');
  await user.http.put('/device-token').send({ token, platform }).expect(204);
  return { user, token, listRequests: () => mocks[platform].requests.filter((request) => request.token === token) };
}

async function countUnfinishedJobs({ accountId }: TestUser): Promise<number | null> {
  const { rowCount } = await api.database.execute(
    sql`select from pgboss.job where data ->> 'profileId' = ${accountId}`,
  );
  return rowCount;
}

async function waitForJobs(user: TestUser): Promise<void> {
  await expect.poll(() => countUnfinishedJobs(user), { timeout: 50_000, interval: 100 }).toBe(0);
}

async function sendAndWait(user: TestUser): Promise<void> {
  await runTransaction(api.database, (transaction) =>
    pushQueue.send(transaction, [{ profileId: user.accountId, message: MESSAGE }]),
  );
  await waitForJobs(user);
}

test("an assigned task reaches the student's iPhone and Android phone", async () => {
  const { coach, student } = await signInLinkedPair(api);
  const iosDevice = await registerDevice('ios', student.email);
  const androidDevice = await registerDevice('android', student.email);
  const { http } = createApiClient(await api.startInstance({ pushSender: pushQueue }), coach.token);

  await http
    .post('/coach/tasks')
    .send(buildAssignment([student]))
    .expect(200);
  await waitForJobs(student);

  const { title, body, url } = MESSAGE;
  expect(iosDevice.listRequests()).toMatchObject([
    {
      headers: {
        'apns-topic': 'app.tane.study',
        'apns-push-type': 'alert',
        authorization: expect.stringMatching(/^bearer ey/),
      },
      body: { aps: { alert: { title, body } }, body: { url } },
    },
  ]);
  expect(androidDevice.listRequests()).toMatchObject([
    {
      path: '/v1/projects/tane-test/messages:send',
      headers: { authorization: 'Bearer mock-access-token' },
      body: {
        message: {
          android: { priority: 'high' },
          data: { title, message: body, channelId: 'coaching', body: '{"url":"/student/tasks"}' },
        },
      },
    },
  ]);
});

test.each([
  ['ios', 503, { reason: 'ServiceUnavailable' }, { requestCount: 2, tokenCount: 1 }],
  ['ios', 410, { reason: 'Unregistered' }, { requestCount: 1, tokenCount: 0 }],
  ['ios', 400, { reason: 'BadDeviceToken' }, { requestCount: 1, tokenCount: 1 }],
  ['android', 429, { error: { status: 'RESOURCE_EXHAUSTED' } }, { requestCount: 2, tokenCount: 1 }],
  [
    'android',
    404,
    { error: { status: 'NOT_FOUND', details: [{ '@type': FCM_ERROR_TYPE, errorCode: 'UNREGISTERED' }] } },
    { requestCount: 1, tokenCount: 0 },
  ],
  ['android', 403, { error: { status: 'PERMISSION_DENIED' } }, { requestCount: 1, tokenCount: 1 }],
] as const)('the %s service responds with status %i once', async (platform, status, body, expectedCounts) => {
  const { user, token, listRequests } = await registerDevice(platform);
  mocks[platform].failuresByToken.set(token, [{ status, body }]);

  await sendAndWait(user);

  const tokens = await listDeviceTokens(api.database, [user.accountId], api.clock.now());
  expect({ requestCount: listRequests().length, tokenCount: tokens.length }).toEqual(expectedCounts);
});

test("one device's retry does not repeat another device's delivery", async () => {
  const { user, token } = await registerDevice('android');
  const otherDevice = await registerDevice('ios', user.email);
  mocks.android.failuresByToken.set(token, [{ status: 503, body: {} }]);

  await sendAndWait(user);

  expect(otherDevice.listRequests()).toHaveLength(1);
});

test('a transaction that rolls back sends nothing', async () => {
  const { user, listRequests } = await registerDevice('ios');

  const transactionResult = runTransaction(api.database, async (transaction) => {
    await pushQueue.send(transaction, [{ profileId: user.accountId, message: MESSAGE }]);
    transaction.rollback();
  });

  await expect(transactionResult).rejects.toThrow('Rollback');
  await waitForJobs(user);
  expect(listRequests()).toEqual([]);
});

test("a device that changed account does not receive the previous account's pending push", async () => {
  const { user, token, listRequests } = await registerDevice('ios');
  const [device] = await listDeviceTokens(api.database, [user.accountId], api.clock.now());
  await (await api.signIn()).http.put('/device-token').send({ token, platform: 'ios' });

  await deliverPush(pushContext, { profileId: user.accountId, deviceTokenId: String(device?.id), message: MESSAGE });

  expect(listRequests()).toEqual([]);
});
