import { selectRecord, selectRecords } from '@/services/storage/record-selectors';
import { SYNC_CHECKPOINT } from '@/services/sync/sync-checkpoint';
import { selectUnsyncedRows } from '@/services/sync/upload-queue';

import { TEST_SUBJECT } from '../../support/record-builders';
import { createTestServices, restartServices } from '../../support/test-services';
import { getInstantMs, HOUR_MS } from '../../support/test-time';

const options = { records: { subjects: [TEST_SUBJECT] } };

function getUpdatedAtMs(store) {
  return Date.parse(selectRecord(store.getState(), 'subjects', TEST_SUBJECT.id).updatedAt);
}

test('keeps an edit pending across a restart', async () => {
  const services = await createTestServices(options);

  services.records.updateRecord('subjects', TEST_SUBJECT.id, { name: 'Geometry' });
  const { store } = await restartServices(services);

  expect(selectUnsyncedRows(store.getState())).toMatchObject([{ syncStatus: 'pending', record: { name: 'Geometry' } }]);
});

test('stamps an edit with the server clock offset', async () => {
  const { records, store } = await createTestServices(options);
  store.setValue(SYNC_CHECKPOINT, { ...store.getValue(SYNC_CHECKPOINT), serverClockOffsetMs: HOUR_MS });

  records.updateRecord('subjects', TEST_SUBJECT.id, { name: 'Geometry' });

  expect(getUpdatedAtMs(store)).toBe(getInstantMs('11:00'));
});

test('stamps an edit after the previous version when the clock is behind it', async () => {
  const { records, store, adapters } = await createTestServices(options);
  adapters.clock.setNowMs(getInstantMs('06:00'));

  records.updateRecord('subjects', TEST_SUBJECT.id, { name: 'Geometry' });

  expect(getUpdatedAtMs(store)).toBe(Date.parse(TEST_SUBJECT.updatedAt) + 1);
});

test('keeps a deleted record readable by id only', async () => {
  const { records, store } = await createTestServices(options);

  records.deleteRecords('subjects', [TEST_SUBJECT.id]);

  expect(selectRecords(store.getState(), 'subjects')).toEqual([]);
  expect(selectRecord(store.getState(), 'subjects', TEST_SUBJECT.id).name).toBe('Mathematics');
});
