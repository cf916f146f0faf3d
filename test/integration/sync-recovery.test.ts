import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { promisify } from 'node:util';

import { environmentManager } from '@tanstack/react-query';

import { listDeckRecords } from '@/services/api/generated/sdk.gen';
import { startSyncScheduler } from '@/services/sync/sync-scheduler';
import { selectUnsyncedRows } from '@/services/sync/upload-queue';

import { buildRecord } from '../support/record-builders';
import { connectDevice, createServerAccount } from '../support/server-accounts';
import { startTestServer } from '../support/test-server';

let server;

beforeAll(async () => {
  server = await startTestServer();
  // React Query runs no interval where `window` is undefined, as in Node.
  environmentManager.setIsServer(() => false);
});

afterAll(() => server.stopServer());

/** Starts a proxy that closes its first connection after the API has handled the request, before the response. */
async function startInterruptingProxy() {
  let connectionCount = 0;
  const proxy = createServer((clientSocket) => {
    const apiSocket = connect(Number(new URL(server.apiUrl).port), '127.0.0.1');
    clientSocket.pipe(apiSocket);
    connectionCount += 1;
    if (connectionCount === 1) apiSocket.once('data', () => clientSocket.destroy());
    else apiSocket.pipe(clientSocket);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return proxy;
}

function waitUntilSynced(store) {
  return new Promise((resolve) => store.subscribe((state) => selectUnsyncedRows(state).length === 0 && resolve(state)));
}

async function listServerDecks({ client }) {
  return (await listDeckRecords({ client })).data.records;
}

async function rotateEpoch() {
  await promisify(execFile)(process.execPath, ['--import', 'tsx', 'src/commands/rotate-epoch.ts'], {
    cwd: 'server',
    env: { ...process.env, DATABASE_URL: server.databaseUrl },
  });
}

test('retries and stores the record once when the API stops during a sync', async () => {
  const account = await createServerAccount(server);
  const device = await connectDevice(server, account);
  const proxy = await startInterruptingProxy();
  device.client.setConfig({ baseURL: `http://127.0.0.1:${proxy.address().port}` });
  device.records.createRecord('decks', { title: 'Optics', topicId: null });

  const stopScheduler = startSyncScheduler(device);
  await waitUntilSynced(device.store);
  stopScheduler();
  proxy.close();

  expect(await listServerDecks(account)).toMatchObject([{ title: 'Optics' }]);
});

test('uploads a synced record that a restored database lacks, once the epoch is rotated', async () => {
  const account = await createServerAccount(server);
  const device = await connectDevice(server, account);
  device.store.putRows('decks', [
    { record: buildRecord('decks', { title: 'Newer than the backup' }), syncStatus: 'synced' },
  ]);

  await rotateEpoch();
  await device.sync.syncNow();

  expect(await listServerDecks(account)).toMatchObject([{ title: 'Newer than the backup' }]);
});

test('one run uploads a pending record whose parent a restored database lacks', async () => {
  const device = await connectDevice(server, await createServerAccount(server));
  const deck = buildRecord('decks');
  device.store.putRows('decks', [{ record: deck, syncStatus: 'synced' }]);
  device.records.createRecord('cards', buildRecord('cards', { deckId: deck.id }));

  await rotateEpoch();
  await device.sync.syncNow();

  expect(selectUnsyncedRows(device.store.getState())).toEqual([]);
});
