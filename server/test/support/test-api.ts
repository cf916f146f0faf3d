import { randomUUID } from 'node:crypto';

import supertest from 'supertest';
import { afterAll, beforeEach } from 'vitest';

import { startTestEnvironment } from '../../dev/test-environment.js';
import { createApp } from '../../src/app.js';
import type { AppContext } from '../../src/context.js';
import { findOrCreateAccount } from '../../src/features/account/store.js';
import { issueToken } from '../../src/features/auth/tokens.js';
import { startHttpListener, type HttpListener } from '../../src/http/listener.js';
import { createApiClient, type ApiClient } from './api-client.js';
import { NOW } from './records.js';

export type TestUser = ApiClient & { accountId: string; email: string; token: string };

export function createEmailAddress(): string {
  return `${randomUUID()}@example.com`;
}

/** Starts the API on its own database for one test file, and resets its clock to `NOW` before each test. */
export async function startTestApi() {
  const environment = await startTestEnvironment();
  const { context, clock } = environment;
  const listeners: HttpListener[] = [];

  beforeEach(() => {
    clock.setTime(new Date(NOW));
  });
  afterAll(async () => {
    await Promise.all(listeners.map((listener) => listener.close()));
    await environment.close();
  });

  /** Starts a further instance with some dependencies replaced, and returns its URL. */
  async function startInstance(overrides: Partial<AppContext> = {}, trustedProxyCount = 0): Promise<string> {
    const listener = await startHttpListener(
      createApp({ ...context, ...overrides }, trustedProxyCount),
      0,
      '127.0.0.1',
    );
    listeners.push(listener);
    return `http://127.0.0.1:${listener.port}`;
  }

  const apiUrl = await startInstance();

  /** Returns a signed-in device without sending an email. A new account has no profile yet. */
  async function signIn(email = createEmailAddress()): Promise<TestUser> {
    const accountId = await findOrCreateAccount(context.database, email, clock.now());
    const token = await issueToken(context.database, accountId, clock.now());
    return { ...createApiClient(apiUrl, token), accountId, email, token };
  }

  return { ...environment, database: context.database, apiUrl, http: supertest(apiUrl), signIn, startInstance };
}
