import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import supertest from 'supertest';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { TEST_SIGN_IN_CODE, TEST_STUDENT_EMAIL } from '../dev/test-logins.js';
import { startTestEnvironment } from '../dev/test-environment.js';
import { getEpoch } from '../src/features/sync/cursor.js';
import { createApiClient } from './support/api-client.js';
import { startProductionServer } from './support/production-server.js';

const SERVER_DIRECTORY = path.dirname(import.meta.dirname);

const environment = await startTestEnvironment();

function runScript(name: string) {
  return promisify(execFile)('npm', ['run', '--silent', name], {
    cwd: SERVER_DIRECTORY,
    env: { PATH: process.env.PATH, DATABASE_URL: environment.databaseUrl, npm_config_update_notifier: 'false' },
  });
}

async function startServer() {
  const server = await startProductionServer(SERVER_DIRECTORY, environment.databaseUrl, environment.smtpUrl);
  onTestFinished(async () => {
    await server.stop();
  });
  return { ...server, http: supertest(server.apiUrl) };
}

beforeAll(async () => {
  await runScript('build');
});

afterAll(() => environment.close());

test('a user signs in with the code that arrives over SMTP', async () => {
  const { http, apiUrl } = await startServer();
  const email = 'ali@example.com';
  await http.post('/auth/request').send({ email, language: 'tr' }).expect(204);

  const { body } = await http.post('/auth/verify').send({ email, code: environment.emails.at(-1)?.code });

  expect(await createApiClient(apiUrl, body.token).sync()).toMatchObject({ rejected: [] });
});

test('the test login is refused', async () => {
  const { http } = await startServer();
  await http.post('/auth/request').send({ email: TEST_STUDENT_EMAIL, language: 'en' }).expect(204);

  const response = await http.post('/auth/verify').send({ email: TEST_STUDENT_EMAIL, code: TEST_SIGN_IN_CODE });

  expect(response.status).toBe(401);
});

test('there are no dev routes and no CORS headers', async () => {
  const { http } = await startServer();

  const response = await http.get('/dev/emails').set('Origin', 'http://localhost:8081');

  expect(response.status).toBe(404);
  expect(response.headers).not.toHaveProperty('access-control-allow-origin');
});

test('SIGTERM ends the server with exit code 0', async () => {
  const { http, stop } = await startServer();
  await http.get('/health').expect(200);

  expect(await stop()).toBe(0);
});

test('start names a missing environment variable and exits', async () => {
  await expect(runScript('start')).rejects.toMatchObject({ code: 1, stderr: expect.stringContaining('AUTH_SECRET') });
});

test('migrate succeeds on a database that is up to date', async () => {
  expect((await runScript('migrate')).stdout).toBe('The database is up to date.\n');
});

test('rotate-epoch replaces the epoch', async () => {
  const previousEpoch = await getEpoch(environment.context.database);

  await runScript('rotate-epoch');

  expect(await getEpoch(environment.context.database)).not.toBe(previousEpoch);
});
