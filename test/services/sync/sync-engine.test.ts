import { selectRecords } from '@/services/storage/record-selectors';
import { selectUnsyncedRows } from '@/services/sync/upload-queue';

import { ApiFailure } from '../../support/fake-api';
import { buildRecord, TEST_SUBJECT } from '../../support/record-builders';
import { createTestServices } from '../../support/test-services';
import { TEST_START_MS } from '../../support/test-time';

const EMPTY_RESPONSE = {
  cursor: '1:1',
  hasMore: false,
  remainingCount: 0,
  hasEpochChanged: false,
  serverTime: new Date(TEST_START_MS).toISOString(),
  changes: {},
  rejected: [],
};

async function createServicesWithPendingEdit(syncResponse) {
  const services = await createTestServices({
    records: { subjects: [TEST_SUBJECT] },
    api: { 'POST /sync': syncResponse },
  });
  services.records.updateRecord('subjects', TEST_SUBJECT.id, { name: 'Geometry' });
  return services;
}

test.each([
  [401, 'pending'],
  [408, 'pending'],
  [429, 'pending'],
  [503, 'pending'],
  [400, 'failed'],
  [413, 'failed'],
])('after status %d the record is %s', async (status, syncStatus) => {
  const { sync, store } = await createServicesWithPendingEdit(new ApiFailure(status, 'any_code'));

  await expect(sync.syncNow()).rejects.toThrow();

  expect(selectUnsyncedRows(store.getState())).toMatchObject([{ syncStatus }]);
});

test('uploads an edit that was made during the request', async () => {
  const handleSync = jest.fn().mockReturnValue(EMPTY_RESPONSE);
  const { sync, records } = await createServicesWithPendingEdit(handleSync);
  handleSync.mockImplementationOnce(() => {
    records.updateRecord('subjects', TEST_SUBJECT.id, { name: 'Algebra' });
    return EMPTY_RESPONSE;
  });

  await sync.syncNow();

  expect(handleSync.mock.calls.map(([{ changes }]) => changes.subjects[0].name)).toEqual(['Geometry', 'Algebra']);
});

test('keeps a record pending when its parent is missing', async () => {
  const rejected = [{ collection: 'subjects', id: TEST_SUBJECT.id, code: 'parent_missing' }];
  const { sync, store } = await createServicesWithPendingEdit({ ...EMPTY_RESPONSE, rejected });

  await sync.syncNow();

  expect(selectUnsyncedRows(store.getState())).toMatchObject([
    { syncStatus: 'pending', rejectionCode: 'parent_missing' },
  ]);
});

test('drops a response that arrives after sign-out', async () => {
  const services = await createServicesWithPendingEdit(async () => {
    await services.account.closeSession();
    return { ...EMPTY_RESPONSE, changes: { subjects: [TEST_SUBJECT] } };
  });

  await expect(services.sync.syncNow()).rejects.toThrow('canceled');

  expect(selectRecords(services.store.getState(), 'subjects')).toEqual([]);
});

test('an offline sign-out leaves no failure status for the next account', async () => {
  const { sync, account } = await createTestServices();
  await expect(sync.syncNow()).rejects.toThrow();

  await account.closeSession();

  expect(sync.status.getState()).toMatchObject({ failureCount: 0, isServerUnreachable: false });
});

test('keeps each request under 1 MB', async () => {
  const { sync, store, apiRequests } = await createTestServices({ api: {} });
  const item = { question: '∑'.repeat(300), options: Array(4).fill('∑'.repeat(200)), answerIndex: 0, chosenIndex: 0 };
  const attempts = Array.from({ length: 100 }, () => buildRecord('quizAttempts', { items: Array(10).fill(item) }));
  store.putRows(
    'quizAttempts',
    attempts.map((record) => ({ record, syncStatus: 'pending' })),
  );

  await sync.syncNow();

  expect(selectUnsyncedRows(store.getState())).toEqual([]);
  expect(Math.max(...apiRequests.map(({ body }) => Buffer.byteLength(JSON.stringify(body))))).toBeLessThan(1_000_000);
});
