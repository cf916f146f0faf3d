import { createServices, type Services } from '@/services/create-services';
import { COLLECTION_NAMES } from '@/services/storage/collections';
import { SYNC_CHECKPOINT } from '@/services/sync/sync-checkpoint';

import { createFakeAdapters, type FakeAdapters } from './fake-adapters';
import { createFakeApi, type ApiRequest, type ApiResponses } from './fake-api';
import { buildAccountRecords, TEST_ACCOUNT_ID, type AccountOptions } from './record-builders';

const SYNC_CURSOR = '1:0';

export type TestServices = Services & { adapters: FakeAdapters; apiRequests: ApiRequest[] };

export type TestServicesOptions = AccountOptions & {
  /** Puts the device online: `POST /sync` accepts every record, and the listed routes respond. */
  api?: ApiResponses;
  adapters?: FakeAdapters;
};

function buildSyncResponse(nowMs: number) {
  const serverTime = new Date(nowMs).toISOString();
  return {
    cursor: SYNC_CURSOR,
    hasMore: false,
    remainingCount: 0,
    hasEpochChanged: false,
    serverTime,
    changes: {},
    rejected: [],
  };
}

/** Starts the app's services on whatever `adapters` have stored; on new adapters it is signed out. */
export async function launchServices(adapters = createFakeAdapters(), api?: ApiResponses): Promise<TestServices> {
  const services = createServices(adapters, 'http://api.tane.test');
  const apiRequests: ApiRequest[] = [];
  const responses = api ? { 'POST /sync': () => buildSyncResponse(adapters.clock.getNowMs()), ...api } : {};
  services.client.setConfig({ adapter: createFakeApi(responses, apiRequests) });
  await services.account.restoreSession();
  return { ...services, adapters, apiRequests };
}

/** Returns the services of a signed-in, fully synced student. No background task runs and no request leaves Jest. */
export async function createTestServices(options: TestServicesOptions = {}): Promise<TestServices> {
  const services = await launchServices(options.adapters, options.api);
  const { account, adapters, store, writeQueue } = services;
  await account.openSession({ token: 'test-token', accountId: TEST_ACCOUNT_ID, email: 'deniz@example.com' });

  const records = buildAccountRecords(TEST_ACCOUNT_ID, options);
  for (const collection of COLLECTION_NAMES) {
    const rows = records[collection]?.map((record) => ({ record, syncStatus: 'synced' as const }));
    store.putRows(collection, rows ?? []);
  }
  store.setValue(SYNC_CHECKPOINT, {
    cursor: SYNC_CURSOR,
    serverClockOffsetMs: 0,
    lastSyncAtMs: adapters.clock.getNowMs(),
  });
  await writeQueue.flush();
  return services;
}

/** Returns new services on the storage of `services`, as after the process was killed and started again. */
export async function restartServices(services: TestServices, api?: ApiResponses): Promise<TestServices> {
  await services.writeQueue.flush();
  return launchServices(services.adapters, api);
}
