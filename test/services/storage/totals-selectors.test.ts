import { selectActivitiesBetween, selectStudyHistory } from '@/services/storage/totals-selectors';

import { buildRecord } from '../../support/record-builders';
import { createTestServices } from '../../support/test-services';

const decemberEntry = buildRecord('questionEntries', {
  date: '2026-12-20',
  createdAt: '2026-12-20T09:00:00.000Z',
  solved: 10,
});
const backdatedEntry = buildRecord('questionEntries', { date: '2026-12-20', solved: 5 });
const options = { records: { questionEntries: [decemberEntry, backdatedEntry] } };

function getSolvedByDate(store) {
  const { totalsByDate } = selectStudyHistory(store.getState());
  return Object.fromEntries([...totalsByDate].map(([date, { solved }]) => [date, solved]));
}

test('counts a backdated entry on its own date', async () => {
  const { store } = await createTestServices(options);

  expect(getSolvedByDate(store)).toEqual({ '2026-12-20': 15 });
});

test('moves the count when the date of an entry changes', async () => {
  const { store, records } = await createTestServices(options);
  getSolvedByDate(store);

  records.updateRecord('questionEntries', backdatedEntry.id, { date: '2027-01-02' });

  expect(getSolvedByDate(store)).toEqual({ '2026-12-20': 10, '2027-01-02': 5 });
});

test('removes a date when its last entry is deleted', async () => {
  const { store, records } = await createTestServices(options);
  getSolvedByDate(store);

  records.deleteRecords('questionEntries', [decemberEntry.id, backdatedEntry.id]);

  expect(getSolvedByDate(store)).toEqual({});
});

test('returns the same totals object after a write to another collection', async () => {
  const { store, records } = await createTestServices(options);
  const { totalsByDate } = selectStudyHistory(store.getState());

  records.createRecord('decks', { title: 'Optics', topicId: null });

  expect(selectStudyHistory(store.getState()).totalsByDate).toBe(totalsByDate);
});

test('finds the activities of a date range in every partition', async () => {
  const { store } = await createTestServices(options);

  expect(selectActivitiesBetween(store.getState(), '2026-12-14', '2026-12-20')).toMatchObject([
    { solved: 10 },
    { solved: 5 },
  ]);
});
