import { DrizzleQueryError } from 'drizzle-orm';
import { SMTPServer } from 'smtp-server';
import supertest from 'supertest';
import { expect, onTestFinished, test } from 'vitest';

import type { AppContext } from '../src/context.js';
import { createSmtpMailer } from '../src/features/auth/mailer.js';
import { bindServer } from '../src/http/listener.js';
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

test("an SMTP server's refusal is logged without the recipient's address", async () => {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      callback(new Error(`<${address}>: User unknown`));
    },
  });
  onTestFinished(() => {
    smtpServer.close();
  });
  const smtpUrl = `smtp://127.0.0.1:${await bindServer(smtpServer.server, 0, '127.0.0.1')}`;
  const { logLines, apiUrl } = await startLoggedInstance({ mailer: createSmtpMailer(smtpUrl, 'tane@example.com') });

  await supertest(apiUrl).post('/auth/request').send({ email: 'ali@example.com', language: 'en' }).expect(503);

  expect(logLines.join('')).toContain('User unknown');
  expect(logLines.join('')).not.toContain('ali@example.com');
});

test('a Node error code is reported as a bug, not as a database outage', async () => {
  const error = Object.assign(new TypeError('Invalid argument'), { code: 'ERR_INVALID_ARG_TYPE' });
  const { apiUrl } = await startLoggedInstance({ rateLimiter: { consume: () => Promise.reject(error) } });

  const response = await supertest(apiUrl).post('/auth/request').send({ email: 'ali@example.com', language: 'en' });

  expect(response.status).toBe(500);
});
