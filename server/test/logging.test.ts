import { DrizzleQueryError } from 'drizzle-orm';
import supertest from 'supertest';
import { expect, test } from 'vitest';

import type { AppContext } from '../src/context.js';
import { createLogger } from '../src/lib/logger.js';
import { createApiClient } from './support/api-client.js';
import { startTestApi } from './support/test-api.js';

const api = await startTestApi();

async function startLoggedInstance(overrides: Partial<AppContext> = {}) {
  const logLines: string[] = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  return { logLines, apiUrl: await api.startInstance({ logger, ...overrides }) };
}

test('a request is logged without its headers, query or body', async () => {
  const { logLines, apiUrl } = await startLoggedInstance();
  const { token, email } = await api.signIn();

  await createApiClient(apiUrl, token).http.post('/auth/verify').query({ email }).send({ email, code: '123456' });

  await expect.poll(() => logLines).toHaveLength(1);
  expect(JSON.parse(logLines.join(''))).toEqual({
    level: 30,
    time: expect.any(Number),
    pid: process.pid,
    hostname: expect.any(String),
    msg: 'request completed',
    req: { id: 1, method: 'POST', path: '/auth/verify' },
    res: { statusCode: 401 },
    responseTime: expect.any(Number),
  });
});

test("a failed query's parameters reach neither the log nor the client", async () => {
  const error = new DrizzleQueryError('select $1', ['private note'], new Error('division by zero'));
  const { logLines, apiUrl } = await startLoggedInstance({ rateLimiter: { consume: () => Promise.reject(error) } });

  const response = await supertest(apiUrl).post('/auth/request').send({ email: 'ali@example.com', language: 'en' });

  expect(response.body).toEqual({ error: { code: 'internal_error', message: 'Internal server error' } });
  expect(logLines.join('')).toContain('division by zero');
  expect(logLines.join('')).not.toContain('private note');
});
