import { expect, test } from 'vitest';

import { createPushTransports, pushConfigSchema } from '../../src/features/push/config.js';
import { startPushQueue } from '../../src/features/push/queue.js';
import { createLogger } from '../../src/lib/logger.js';
import { createApiClient } from '../support/api-client.js';
import { buildAssignment, pullLiveRecords, signInLinkedPair } from '../support/coaching.js';
import { startTestApi } from '../support/test-api.js';

const api = await startTestApi();

test('each platform without credentials is named in a warning', () => {
  const logLines: string[] = [];

  const transports = createPushTransports(
    pushConfigSchema.parse({}),
    createLogger('warn', { write: (line) => logLines.push(line) }),
  );

  expect(transports.size).toBe(0);
  expect(logLines).toEqual([
    expect.stringContaining('APNS_KEY_FILE'),
    expect.stringContaining('FCM_SERVICE_ACCOUNT_FILE'),
  ]);
});

test('incomplete APNs credentials are refused', () => {
  expect(pushConfigSchema.safeParse({ APNS_KEY_FILE: 'key.p8', APNS_KEY_ID: 'KEY1234567' }).success).toBe(false);
});

test('without credentials, a registered device still receives the in-app notification', async () => {
  const { coach, student } = await signInLinkedPair(api);
  const apiUrl = await api.startInstance({
    pushSender: await startPushQueue({ ...api.context, transports: new Map() }),
  });
  await createApiClient(apiUrl, student.token)
    .http.put('/device-token')
    .send({ token: 'a1', platform: 'ios' })
    .expect(204);

  await createApiClient(apiUrl, coach.token)
    .http.post('/coach/tasks')
    .send(buildAssignment([student]))
    .expect(200);

  expect(await pullLiveRecords(student, 'notifications')).toContainEqual(
    expect.objectContaining({ kind: 'task_assigned' }),
  );
});
