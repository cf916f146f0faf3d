import { listStarterSubjects } from '@/lib/curriculum/curriculum';
import { planImport } from '@/lib/curriculum/import-plan';
import { deriveId } from '@/lib/ids';
import { searchTopics } from '@/lib/study-catalog';
import { importStarterSubjects } from '@/services/curriculum/import-actions';
import { selectRecord, selectSubjects, selectTopicsBySubjectId } from '@/services/storage/record-selectors';
import { createSubject, createTopic } from '@/services/study/subject-actions';
import { selectStoredCatalog } from '@/services/subjects/catalog-selectors';

import { buildRecord } from '../../support/record-builders';
import { createTestServices } from '../../support/test-services';

const SCIENCE_ONLY = listStarterSubjects('LGS').filter(({ key }) => key === 'lgs-fen-bilimleri');
const SCIENCE_ID = deriveId('curriculum/lgs-fen-bilimleri');
const PRESSURE_ID = deriveId(`${SCIENCE_ID}/basinc`);

async function createServicesWithScience() {
  const services = await createTestServices();
  importStarterSubjects(services, SCIENCE_ONLY, 'tr');
  return services;
}

test('adds the subjects after the existing ones, in the order of the list', async () => {
  const services = await createTestServices({
    records: { subjects: [buildRecord('subjects', { name: 'Piano', order: 7 })] },
  });

  importStarterSubjects(services, listStarterSubjects('General'), 'en');

  const names = selectSubjects(services.store.getState()).map(({ name }) => name);
  expect(names).toEqual(['Piano', 'Reading', 'Foreign Language', 'Homework', 'Review', 'Project']);
});

test('writes each collection once, parents first', async () => {
  const services = await createTestServices();
  const putRows = jest.spyOn(services.store, 'putRows');

  importStarterSubjects(services, listStarterSubjects('SAY'), 'tr');

  expect(putRows.mock.calls.map(([collection, rows]) => [collection, rows.length])).toEqual([
    ['subjects', 15],
    ['topics', 240],
  ]);
});

test('a second import in another language changes nothing, not even a renamed topic', async () => {
  const services = await createServicesWithScience();
  services.records.updateRecord('topics', PRESSURE_ID, { name: 'Katı Basıncı', status: 'done' });
  const { tables } = services.store.getState();

  importStarterSubjects(services, SCIENCE_ONLY, 'en');

  expect(services.store.getState().tables).toBe(tables);
});

test.each(['FEN  BILIMLERI', 'science'])('adds only the missing topics to a subject typed as "%s"', async (name) => {
  const services = await createTestServices();
  const subjectId = createSubject(services, name);
  createTopic(services, subjectId, 'basinc');

  importStarterSubjects(services, SCIENCE_ONLY, 'tr');

  const state = services.store.getState();
  expect(selectSubjects(state)).toMatchObject([{ id: subjectId, name }]);
  expect(selectTopicsBySubjectId(state).get(subjectId)).toHaveLength(7);
});

test('restores a deleted subject with the status of its topics', async () => {
  const services = await createServicesWithScience();
  services.records.updateRecord('topics', PRESSURE_ID, { status: 'done' });
  services.records.deleteRecords('subjects', [SCIENCE_ID]);

  importStarterSubjects(services, SCIENCE_ONLY, 'tr');

  const state = services.store.getState();
  expect(selectSubjects(state)).toMatchObject([{ id: SCIENCE_ID }]);
  expect(selectRecord(state, 'topics', PRESSURE_ID)).toMatchObject({ status: 'done', deletedAt: null });
});

test.each([
  ['subjects', SCIENCE_ID],
  ['topics', PRESSURE_ID],
] as const)('does not suggest %s that the student deleted', async (collection, id) => {
  const { records, store } = await createServicesWithScience();
  records.deleteRecords(collection, [id]);

  const plans = SCIENCE_ONLY.map((subject) => planImport(subject, selectStoredCatalog(store.getState()), 'tr'));

  expect(plans).toMatchObject([{ isSuggested: false }]);
});

test.each([
  ['ingilizce', 'YDT İngilizce'],
  ['cografya', 'TYT Coğrafya'],
  ['ISI SICAKLIK', 'TYT Fizik'],
])('a search for "%s" finds imported topics of %s', async (query, expectedName) => {
  const services = await createTestServices();
  importStarterSubjects(services, listStarterSubjects('DIL'), 'tr');
  const state = services.store.getState();

  const results = searchTopics(
    { subjects: selectSubjects(state), topicsBySubjectId: selectTopicsBySubjectId(state) },
    query,
  );

  expect(results[0]?.subject.name).toBe(expectedName);
});
