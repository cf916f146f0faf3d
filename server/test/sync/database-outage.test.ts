import supertest from 'supertest';
import { afterAll, afterEach, expect, test } from 'vitest';

import { connectDatabase } from '../../src/db/database.js';
import { createRateLimiter } from '../../src/http/rate-limiter.js';
import { createLogger } from '../../src/lib/logger.js';
import { buildSyncRequest, createApiClient } from '../support/api-client.js';
import { startDatabaseProxy } from '../support/database-proxy.js';
import { buildRecordSet, TODAY } from '../support/records.js';
import { startTestApi } from '../support/test-api.js';

const api = await startTestApi();
const proxy = await startDatabaseProxy(api.databaseUrl);
const logger = createLogger('silent');
const database = connectDatabase(proxy.databaseUrl, logger);
const apiUrl = await api.startInstance({ database, logger, rateLimiter: createRateLimiter(database, 'secret') });

afterEach(() => {
  proxy.endOutage();
});

afterAll(async () => {
  await database.$client.end();
  await proxy.close();
});

async function pushDuringOutage(outageTrigger: string) {
  const { accountId, token } = await api.signIn();
  const client = createApiClient(apiUrl, token);
  const records = buildRecordSet(accountId);
  proxy.startOutageAt(outageTrigger);
  await client.http.post('/sync').send(buildSyncRequest(records)).expect(503);
  proxy.endOutage();
  return { client, records };
}

test.each([
  ['the token lookup', 'auth_tokens'],
  ['the rate limit', 'rate_limits'],
  ['the start of the transaction', 'begin'],
  ['the middle of the batch', 'insert into "question_entries"'],
  ['the stats update', 'insert into "daily_stats"'],
  ['the commit', 'commit'],
  ["the commit's acknowledgement", 'COMMIT'],
])('after an outage at %s, a retry loses and duplicates no record', async (_description, outageTrigger) => {
  const { client, records } = await pushDuringOutage(outageTrigger);

  await client.sync(records);

  const statsResponse = await client.http.get('/daily-stats').query({ from: TODAY, to: TODAY });
  expect((await client.sync()).changes).toEqual(records);
  expect(statsResponse.body.days).toMatchObject([{ minutes: 25, questions: 80 }]);
});

test('an interrupted batch stores none of its records', async () => {
  const { client } = await pushDuringOutage('insert into "cards"');

  expect((await client.sync()).changes).toEqual({});
});

test('a failed BEGIN returns its connection to the pool', async () => {
  await pushDuringOutage('begin');

  expect(database.$client.totalCount).toBe(database.$client.idleCount);
});

test('the health route follows the state of the database', async () => {
  proxy.startOutage();
  const outageResponse = await supertest(apiUrl).get('/health');
  proxy.endOutage();
  const recoveryResponse = await supertest(apiUrl).get('/health');

  expect(outageResponse).toMatchObject({ status: 503, body: { error: { code: 'service_unavailable' } } });
  expect(recoveryResponse).toMatchObject({ status: 200, body: { status: 'ok' } });
});
