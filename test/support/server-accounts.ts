import { randomUUID } from 'node:crypto';

import { createApiClient, type ApiClient } from '@/services/api/api-client';
import { requestSignInCode, syncRecords, verifySignInCode } from '@/services/api/generated/sdk.gen';
import type { RecordChanges, VerifySignInCodeResponse } from '@/services/api/generated/types.gen';
import { NetworkGate } from '@/services/api/network-gate';
import { createServices } from '@/services/create-services';
import { COLLECTION_NAMES } from '@/services/storage/collections';

import { createFakeAdapters } from './fake-adapters';
import { buildAccountRecords, type AccountOptions } from './record-builders';
import type { TestServer } from './test-server';
import { TEST_TIME_ZONE } from './test-time';

const MAX_BATCH_SIZE = 500;

/** `client` calls the generated SDK as this account. */
export type TestAccount = VerifySignInCodeResponse & { client: ApiClient };

function createClient({ apiUrl }: TestServer, token: string | null): ApiClient {
  const client = createApiClient({
    networkGate: new NetworkGate(),
    apiUrl,
    getToken: async () => token,
    onAuthenticatedRequestError: () => undefined,
  });
  // A test can idle past the server's keep-alive timeout, and a request on a closing socket fails.
  client.setConfig({ headers: { Connection: 'close' } });
  return client;
}

/** Signs in with the emailed code. Each call gets its own token, as each device does. */
export async function signInThroughApi(server: TestServer, email: string): Promise<TestAccount> {
  const client = createClient(server, null);
  await requestSignInCode({ client, body: { email, language: 'en' } });
  const { code } = await server.getLastEmail(email);
  const { data } = await verifySignInCode({ client, body: { email, code } });
  return { ...data, client: createClient(server, data.token) };
}

/** Stores `records` on the server, as another device of `account` would. Throws if any is rejected. */
export async function uploadRecords({ client }: TestAccount, records: RecordChanges): Promise<void> {
  for (const collection of COLLECTION_NAMES) {
    const remainingRecords = [...(records[collection] ?? [])];
    while (remainingRecords.length > 0) {
      const changes = { [collection]: remainingRecords.splice(0, MAX_BATCH_SIZE) };
      const { data } = await syncRecords({ client, body: { cursor: null, timezone: TEST_TIME_ZONE, changes } });
      if (data.rejected.length > 0) throw new Error(`The server rejected ${JSON.stringify(data.rejected)}`);
    }
  }
}

export async function createServerAccount(server: TestServer, options: AccountOptions = {}): Promise<TestAccount> {
  const account = await signInThroughApi(server, `user-${randomUUID().slice(0, 8)}@tane.test`);
  await uploadRecords(account, buildAccountRecords(account.accountId, options));
  return account;
}

/** Returns the app's services on a new device of `account`, after its first sync. No background task runs. */
export async function connectDevice(server: TestServer, account: TestAccount, adapters = createFakeAdapters()) {
  const services = createServices(adapters, server.apiUrl);
  await services.account.restoreSession();
  await services.account.openSession(await signInThroughApi(server, account.email));
  await services.sync.syncNow();
  return { ...services, adapters };
}
