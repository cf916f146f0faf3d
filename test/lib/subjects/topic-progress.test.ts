import type { Topic } from '@/lib/records';
import { ZERO_TOTALS, type TotalsByKey } from '@/lib/study-totals';
import { countTopics, listSubjectProgress, needsWork } from '@/lib/subjects/topic-progress';

import { buildRecord, TEST_SUBJECT } from '../../support/record-builders';

const SESSION_TOTALS = { ...ZERO_TOTALS, workSeconds: 600, sessionCount: 1 };
const deletedAt = '2027-01-01T00:00:00.000Z';

function listTopics(topics: Topic[], totalsByTopicId: TotalsByKey = new Map()) {
  return listSubjectProgress({ subjects: [TEST_SUBJECT], topics }, totalsByTopicId).flatMap(
    (subject) => subject.topics,
  );
}

test.each([
  ['not_started', 'in_progress'],
  ['in_progress', 'in_progress'],
  ['done', 'done'],
] as const)('a topic stored as %s shows as %s after a session', (status, expectedStatus) => {
  const topic = buildRecord('topics', { status });

  expect(listTopics([topic], new Map([[topic.id, SESSION_TOTALS]]))).toMatchObject([{ status: expectedStatus }]);
});

test.each([
  [19, 0, false],
  [20, 11, true],
  [20, 12, false],
  [200, 119, false],
])('%i solved with %i correct needs work: %s', (solved, correct, expected) => {
  expect(needsWork({ solved, correct, blankCount: 0 })).toBe(expected);
});

test('progress leaves out deleted topics', () => {
  const topics = [
    buildRecord('topics', { status: 'done' }),
    buildRecord('topics'),
    buildRecord('topics', { deletedAt }),
  ];

  expect(countTopics(listTopics(topics))).toMatchObject({ topicCount: 2, doneCount: 1, donePercent: 50 });
});

test('progress stays under 100% while one of 240 topics is open', () => {
  const doneTopics = Array.from({ length: 239 }, () => buildRecord('topics', { status: 'done' }));

  expect(countTopics(listTopics([...doneTopics, buildRecord('topics')])).donePercent).toBe(99);
});

test('a deleted subject hides its topics', () => {
  const catalog = { subjects: [{ ...TEST_SUBJECT, deletedAt }], topics: [buildRecord('topics')] };

  expect(listSubjectProgress(catalog, new Map())).toEqual([]);
});
