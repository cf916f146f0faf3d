import { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { toLocalDate, type LocalDate } from '@/lib/local-date';

import { AccountSession } from './account/account-session';
import type { Adapters } from './adapters';
import { createApiClient, type ApiClient } from './api/api-client';
import { NetworkGate } from './api/network-gate';
import { AccountStore } from './storage/account-store';
import { DeviceStore } from './storage/device-store';
import { RecordWriter } from './storage/record-writer';
import { WriteQueue } from './storage/write-queue';
import { SyncEngine } from './sync/sync-engine';

/** Everything that the app runs on, free of React so that widgets, tests and benchmarks can use it too. */
export type Services = {
  adapters: Adapters;
  client: ApiClient;
  networkGate: NetworkGate;
  queryClient: QueryClient;
  writeQueue: WriteQueue;
  device: DeviceStore;
  store: AccountStore;
  records: RecordWriter;
  sync: SyncEngine;
  account: AccountSession;
  /** The date that screens show. A write takes its date from the clock instead. */
  today: StoreApi<LocalDate>;
};

export function createServices(adapters: Adapters, apiUrl: string): Services {
  const { storage, clock, locale } = adapters;
  // A request made offline fails at once and its screen offers a retry; by default it would wait unseen.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
      mutations: { networkMode: 'always' },
    },
  });
  const writeQueue = new WriteQueue(storage);
  const device = new DeviceStore(storage, writeQueue, locale.getLanguageTag());
  const store = new AccountStore(storage, writeQueue);
  const account = new AccountSession({ adapters, device, store, queryClient });
  const networkGate = new NetworkGate();
  const client = createApiClient({
    apiUrl,
    networkGate,
    getToken: () => account.getToken(),
    onAuthenticatedRequestError: (error) => account.handleRequestError(error),
  });

  return {
    adapters,
    client,
    networkGate,
    queryClient,
    writeQueue,
    device,
    store,
    records: new RecordWriter(store, clock),
    sync: new SyncEngine({ store, client, writeQueue, clock, locale }),
    account,
    today: createStore(() => toLocalDate(clock.getNowMs())),
  };
}
