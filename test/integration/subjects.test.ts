import { listStarterSubjects } from '@/lib/curriculum/curriculum';
import { deriveId } from '@/lib/ids';
import { getCurrentStreak } from '@/lib/streak';
import { getMinutes, sumTotals } from '@/lib/study-totals';
import { importStarterSubjects } from '@/services/curriculum/import-actions';
import { selectRecord, selectSubjects } from '@/services/storage/record-selectors';
import { selectStudyHistory } from '@/services/storage/totals-selectors';
import { selectStoredCatalog } from '@/services/subjects/catalog-selectors';

import { buildGoalDays, buildRecord, TEST_SUBJECT, type AccountOptions } from '../support/record-builders';
import { connectDevice, createServerAccount } from '../support/server-accounts';
import { startTestServer, type TestServer } from '../support/test-server';
import { MINUTE_MS } from '../support/test-time';

const READING_ID = deriveId('curriculum/general-kitap-okuma');
const GENERAL_SUBJECTS = listStarterSubjects('General');

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.stopServer());

async function connectTwoDevices(options?: AccountOptions) {
  const account = await createServerAccount(server, options);
  return { phone: await connectDevice(server, account), tablet: await connectDevice(server, account) };
}

test('two devices that import the same list end with one copy', async () => {
  const { phone, tablet } = await connectTwoDevices();
  importStarterSubjects(phone, listStarterSubjects('LGS'), 'tr');
  importStarterSubjects(tablet, listStarterSubjects('LGS'), 'en');

  await phone.sync.syncNow();
  await tablet.sync.syncNow();

  expect(selectSubjects(tablet.store.getState())).toHaveLength(6);
  expect(selectStoredCatalog(tablet.store.getState())).toEqual(selectStoredCatalog(phone.store.getState()));
});

test('a later import on another device does not overwrite a rename', async () => {
  const { phone, tablet } = await connectTwoDevices();
  importStarterSubjects(phone, GENERAL_SUBJECTS, 'en');
  phone.records.updateRecord('subjects', READING_ID, { name: 'Novels' });
  await phone.sync.syncNow();

  tablet.adapters.clock.advanceByMs(MINUTE_MS);
  importStarterSubjects(tablet, GENERAL_SUBJECTS, 'en');
  await tablet.sync.syncNow();

  expect(selectRecord(tablet.store.getState(), 'subjects', READING_ID)?.name).toBe('Novels');
});

test('importing a deleted subject again overrides its synced deletion', async () => {
  const { phone, tablet } = await connectTwoDevices();
  importStarterSubjects(phone, GENERAL_SUBJECTS, 'en');
  phone.records.deleteRecords('subjects', [READING_ID]);
  await phone.sync.syncNow();

  importStarterSubjects(phone, GENERAL_SUBJECTS, 'en');
  await phone.sync.syncNow();
  await tablet.sync.syncNow();

  expect(selectRecord(tablet.store.getState(), 'subjects', READING_ID)).toMatchObject({ deletedAt: null });
});

test('deleting a subject keeps the 300 minutes and the 6-day streak that it holds', async () => {
  const dates = ['2027-01-03', '2027-01-04', '2027-01-05', '2027-01-06', '2027-01-07', '2027-01-08'];
  const { phone, tablet } = await connectTwoDevices({ records: buildGoalDays(dates) });

  phone.records.deleteRecords('subjects', [TEST_SUBJECT.id]);
  await phone.sync.syncNow();
  await tablet.sync.syncNow();

  const history = selectStudyHistory(tablet.store.getState());
  expect(selectSubjects(tablet.store.getState())).toEqual([]);
  expect(getMinutes(sumTotals([...history.totalsByDate.values()]))).toBe(300);
  expect(getCurrentStreak(history, '2027-01-08')).toBe(6);
});

test('an entry queued on another device syncs after its subject was deleted', async () => {
  const { phone, tablet } = await connectTwoDevices({ records: { subjects: [TEST_SUBJECT] } });
  const entryId = tablet.records.createRecord('questionEntries', buildRecord('questionEntries', { solved: 12 }));
  phone.records.deleteRecords('subjects', [TEST_SUBJECT.id]);
  await phone.sync.syncNow();

  await tablet.sync.syncNow();
  await phone.sync.syncNow();

  expect(selectRecord(phone.store.getState(), 'questionEntries', entryId)).toMatchObject({ solved: 12 });
});
