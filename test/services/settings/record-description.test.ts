import { getTranslator } from '@/i18n/translator';
import { describeRecord } from '@/services/settings/record-description';

import { buildRecord, TEST_SUBJECT } from '../../support/record-builders';
import { createTestServices } from '../../support/test-services';
import { TEST_DATE } from '../../support/test-time';

test.each([
  ['profiles', 'Deniz Kaya'],
  ['goalRevisions', '50 min · 20 questions'],
  ['subjects', 'Mathematics'],
  ['topics', 'Mathematics · Derivatives'],
  ['focusSessions', 'Mathematics · 25 min · Today'],
  ['questionEntries', 'Mathematics · 20 questions · Today'],
  ['mockExams', 'TYT · Today'],
  ['tasks', 'Review derivatives'],
  ['taskCompletions', 'Review derivatives'],
  ['notifications', 'Today'],
  ['decks', 'Cell biology'],
  ['cards', 'Mitochondrion'],
  ['quizAttempts', '5 / 5 · Today'],
] as const)('describes a record of %s as "%s"', async (collection, expectedDescription) => {
  const task = buildRecord('tasks');
  const record = buildRecord(collection, { id: task.id });
  const { store } = await createTestServices({
    records: { subjects: [TEST_SUBJECT], tasks: [task], [collection]: [record] },
  });
  const context = { state: store.getState(), translator: getTranslator('en', 'en-US', true), today: TEST_DATE };

  expect(describeRecord(context, collection, record.id)).toBe(expectedDescription);
});
