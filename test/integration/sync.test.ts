import { getSubjectRecord } from '@/services/api/generated/sdk.gen';
import { selectRecords } from '@/services/storage/record-selectors';
import { discardRefusedRow } from '@/services/sync/refused-rows';
import { selectUnsyncedRows } from '@/services/sync/upload-queue';

import { buildRecord, TEST_SUBJECT } from '../support/record-builders';
import { connectDevice, createServerAccount } from '../support/server-accounts';
import { startTestServer } from '../support/test-server';
import { DAY_MS, HOUR_MS } from '../support/test-time';

let server;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.stopServer());

async function connectTwoDevices() {
  const account = await createServerAccount(server, { records: { subjects: [TEST_SUBJECT] } });
  return { phone: await connectDevice(server, account), tablet: await connectDevice(server, account) };
}

function renameSubject({ records }, name) {
  records.updateRecord('subjects', TEST_SUBJECT.id, { name });
}

async function syncInOrder(...devices) {
  for (const device of devices) await device.sync.syncNow();
}

function listRecords({ store }, collection) {
  return selectRecords(store.getState(), collection);
}

test('the newer of two offline edits wins even if it is uploaded first', async () => {
  const { phone, tablet } = await connectTwoDevices();
  renameSubject(phone, 'Older');
  tablet.adapters.clock.advanceByMs(1000);
  renameSubject(tablet, 'Newer');

  await syncInOrder(tablet, phone);

  expect(listRecords(phone, 'subjects')).toMatchObject([{ name: 'Newer' }]);
});

test('a device that is 60 minutes slow wins with an edit of the version that it pulled', async () => {
  const { phone, tablet } = await connectTwoDevices();
  renameSubject(phone, 'From phone');
  await syncInOrder(phone, tablet);
  tablet.adapters.clock.advanceByMs(-HOUR_MS);

  renameSubject(tablet, 'From tablet');
  await syncInOrder(tablet, phone);

  expect(listRecords(phone, 'subjects')).toMatchObject([{ name: 'From tablet' }]);
});

test('an edit stamped a day ahead is restamped and stored in the same run', async () => {
  const { phone } = await connectTwoDevices();
  phone.adapters.clock.advanceByMs(DAY_MS);

  renameSubject(phone, 'Geometry');
  await phone.sync.syncNow();

  const { data } = await getSubjectRecord({ client: phone.client, path: { id: TEST_SUBJECT.id } });
  expect(data).toMatchObject({ name: 'Geometry', updatedAt: expect.stringContaining('2027-01-08') });
});

test('a queued entry still syncs after another device deleted its subject', async () => {
  const { phone, tablet } = await connectTwoDevices();
  tablet.records.createRecord('questionEntries', buildRecord('questionEntries', { solved: 12 }));
  phone.records.deleteRecords('subjects', [TEST_SUBJECT.id]);

  await syncInOrder(phone, tablet, phone);

  expect(listRecords(phone, 'questionEntries')).toMatchObject([{ solved: 12 }]);
});

test('one invalid record does not block the others in its batch', async () => {
  const { phone } = await connectTwoDevices();
  renameSubject(phone, 'NUL \u0000');
  phone.records.createRecord('decks', { title: 'Optics', topicId: null });

  await phone.sync.syncNow();

  expect(selectUnsyncedRows(phone.store.getState())).toMatchObject([
    { collection: 'subjects', syncStatus: 'failed', rejectionCode: 'invalid_record' },
  ]);
});

test('discarding a refused edit restores the version on the server', async () => {
  const { phone } = await connectTwoDevices();
  renameSubject(phone, '');
  await phone.sync.syncNow();

  discardRefusedRow(phone.store, selectUnsyncedRows(phone.store.getState())[0]);
  await phone.sync.syncNow();

  expect(listRecords(phone, 'subjects')).toMatchObject([{ name: 'Mathematics' }]);
});

test('a discard during a request restores the version on the server in the same run', async () => {
  const { phone } = await connectTwoDevices();
  renameSubject(phone, '');
  await phone.sync.syncNow();
  const onResponse = jest.fn((response) => response);
  onResponse.mockImplementationOnce((response) => {
    discardRefusedRow(phone.store, selectUnsyncedRows(phone.store.getState())[0]);
    return response;
  });
  phone.client.instance.interceptors.response.use(onResponse);

  await phone.sync.syncNow();

  expect(listRecords(phone, 'subjects')).toMatchObject([{ name: 'Mathematics' }]);
});
