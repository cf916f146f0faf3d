import { selectRecords } from '@/services/storage/record-selectors';

import { buildRecord } from '../../support/record-builders';
import { createTestServices, restartServices } from '../../support/test-services';

function buildRecords(collection, recordCount, overrides = {}) {
  return Array.from({ length: recordCount }, () => buildRecord(collection, overrides));
}

function getLargestValueSize({ adapters }) {
  return Math.max(...[...adapters.storage.values.values()].map((value) => Buffer.byteLength(value)));
}

describe('with 20,000 sessions and 20,000 entries created in one month', () => {
  const records = {
    focusSessions: buildRecords('focusSessions', 20_000),
    questionEntries: buildRecords('questionEntries', 20_000),
  };

  test('reloads every record', async () => {
    const { store } = await restartServices(await createTestServices({ records }));

    expect(selectRecords(store.getState(), 'focusSessions')).toHaveLength(20_000);
    expect(selectRecords(store.getState(), 'questionEntries')).toHaveLength(20_000);
  });

  test('stores no value over 1 MB', async () => {
    expect(getLargestValueSize(await createTestServices({ records }))).toBeLessThan(1_000_000);
  });
});

test('stores no value over 1 MB for records of maximum length in three-byte characters', async () => {
  const item = { question: '∑'.repeat(300), options: Array(4).fill('∑'.repeat(200)), answerIndex: 0, chosenIndex: 0 };
  const records = {
    tasks: buildRecords('tasks', 1000, { title: '∑'.repeat(80), note: '∑'.repeat(500) }),
    cards: buildRecords('cards', 1000, { front: '∑'.repeat(200), back: '∑'.repeat(400) }),
    quizAttempts: buildRecords('quizAttempts', 100, { items: Array(10).fill(item) }),
  };

  expect(getLargestValueSize(await createTestServices({ records }))).toBeLessThan(1_000_000);
});

test('keeps a record in its partition when the server returns another createdAt', async () => {
  const subject = buildRecord('subjects');
  const { store } = await createTestServices({ records: { subjects: [subject] } });

  store.putRows('subjects', [{ record: { ...subject, createdAt: '2026-03-01T00:00:00.000Z' }, syncStatus: 'synced' }]);

  expect(Object.keys(store.getState().tables.subjects)).toEqual(['2027-01.0']);
});
