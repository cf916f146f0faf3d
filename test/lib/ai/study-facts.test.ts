import { getStudyFacts } from '@/lib/ai/study-facts';
import { selectWeekActivities } from '@/services/stats/week-selectors';
import { selectStudyHistory } from '@/services/storage/totals-selectors';
import { selectStoredCatalog } from '@/services/subjects/catalog-selectors';

import { buildGoalDays, buildRecord, TEST_SUBJECT } from '../../support/record-builders';
import { createTestServices } from '../../support/test-services';
import { TEST_DATE } from '../../support/test-time';

const MONDAY = '2027-01-04';

async function computeFacts(records) {
  const state = (await createTestServices({ records })).store.getState();
  const source = { ...selectStoredCatalog(state), history: selectStudyHistory(state), today: TEST_DATE };
  return getStudyFacts(source, selectWeekActivities(state, MONDAY), MONDAY);
}

test('sums the days of a running week up to today', async () => {
  const facts = await computeFacts(buildGoalDays(['2027-01-03', MONDAY, TEST_DATE]));

  expect(facts).toMatchObject({
    dayCount: 5,
    daysStudied: 2,
    daysGoalMet: 2,
    minutes: 100,
    questions: 40,
    accuracyPercent: 75,
    averageMinutesPerDay: 20,
    mostStudiedSubjects: [{ name: 'Mathematics', minutes: 100 }],
  });
});

test('compares a running week with the same weekdays of the week before', async () => {
  const facts = await computeFacts(buildGoalDays(['2027-01-01', '2027-01-02', MONDAY]));

  expect(facts.sameDaysOneWeekEarlier).toEqual({ minutes: 50, questions: 20, accuracyPercent: 75 });
});

test('lists a topic as weak only after enough questions', async () => {
  const topics = [buildRecord('topics', { name: 'Limits' }), buildRecord('topics', { name: 'Integrals' })];
  const questionEntries = [
    buildRecord('questionEntries', { topicId: topics[0].id, solved: 20, correct: 9 }),
    buildRecord('questionEntries', { topicId: topics[1].id, solved: 1, correct: 0 }),
  ];

  const facts = await computeFacts({ subjects: [TEST_SUBJECT], topics, questionEntries });

  expect(facts.weakestTopics).toEqual([{ name: 'Limits', minutes: 0, questions: 20, accuracyPercent: 45 }]);
});
