import supertest from 'supertest';
import { beforeEach, expect, test } from 'vitest';

import { rateLimits } from '../src/db/schema/index.js';
import { createRateLimiter, RATE_LIMITS, type RateLimitName } from '../src/http/rate-limiter.js';
import { createApiClient } from './support/api-client.js';
import { createEmailAddress, startTestApi } from './support/test-api.js';

const api = await startTestApi();
const rateLimiter = createRateLimiter(api.database, 'secret');
const directUrl = await api.startInstance({ rateLimiter });
const proxiedUrl = await api.startInstance({ rateLimiter: createRateLimiter(api.database, 'secret') }, 1);

beforeEach(async () => {
  await api.database.delete(rateLimits);
});

function requestCode(apiUrl: string, email = createEmailAddress()) {
  return supertest(apiUrl).post('/auth/request').send({ email, language: 'en' });
}

async function exhaustLimit(limitName: RateLimitName, key: string): Promise<void> {
  for (let requestCount = 0; requestCount < RATE_LIMITS[limitName].points; requestCount++) {
    await rateLimiter.consume(limitName, key);
  }
}

test('the sixth code request for an address is refused on any instance, with Retry-After', async () => {
  await Promise.all(Array.from({ length: 5 }, () => requestCode(directUrl, 'ali@example.com').expect(204)));

  const response = await requestCode(proxiedUrl, ' ALI@example.com');

  expect(response).toMatchObject({ status: 429, body: { error: { code: 'rate_limited' } } });
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});

test('a class of 40 behind one IP address receives its codes', async () => {
  const responses = await Promise.all(Array.from({ length: 40 }, () => requestCode(directUrl)));

  expect(new Set(responses.map((response) => response.status))).toEqual(new Set([204]));
});

test.each([
  ['dailyCodeRequestsPerEmail', 'ali@example.com', '/auth/request'],
  ['codeRequestsPerIp', '127.0.0.1', '/auth/request'],
  ['codeAttemptsPerIp', '127.0.0.1', '/auth/verify'],
] as const)('%s for %s guards %s', async (limitName, key, path) => {
  await exhaustLimit(limitName, key);

  const response = await supertest(directUrl)
    .post(path)
    .send({ email: 'ali@example.com', language: 'en', code: '123456' });

  expect(response.status).toBe(429);
});

test.each([
  ['is ignored without a trusted proxy', directUrl, 429],
  ['names the client behind a trusted proxy', proxiedUrl, 204],
])('X-Forwarded-For %s', async (_description, apiUrl, expectedStatus) => {
  await exhaustLimit('codeRequestsPerIp', '127.0.0.1');

  const response = await requestCode(apiUrl).set('X-Forwarded-For', '192.0.2.1');

  expect(response.status).toBe(expectedStatus);
});

test('the request limit of one account does not affect other accounts', async () => {
  const limitedUser = await api.signIn();
  const otherUser = await api.signIn();
  await exhaustLimit('requestsPerAccount', limitedUser.accountId);

  const limitedResponse = await createApiClient(directUrl, limitedUser.token).http.get('/subjects');
  const otherResponse = await createApiClient(directUrl, otherUser.token).http.get('/subjects');

  expect([limitedResponse.status, otherResponse.status]).toEqual([429, 200]);
});

test.each([
  ['2001:db8:0:1::1', '2001:DB8:0:1:ffff::2', 1],
  ['2001:db8:0:1::1', '2001:db8:0:2::1', 2],
  ['192.0.2.1', '::ffff:192.0.2.1', 1],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2', 2],
  ['192.0.2.1', 'unknown', 2],
])('the forwarded addresses %s and %s use %i counters', async (firstAddress, secondAddress, expectedCount) => {
  const body = { email: createEmailAddress(), code: '123456' };

  await supertest(proxiedUrl).post('/auth/verify').set('X-Forwarded-For', firstAddress).send(body).expect(401);
  await supertest(proxiedUrl).post('/auth/verify').set('X-Forwarded-For', secondAddress).send(body).expect(401);

  expect(await api.database.$count(rateLimits)).toBe(expectedCount);
});
