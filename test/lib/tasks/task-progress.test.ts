import { countSolvedQuestions } from '@/lib/tasks/task-progress';

import { buildRecord } from '../../support/record-builders';

const TARGET = { subjectId: 'physics', topicId: 'optics' };
const TASK = { ...buildRecord('tasks', { ...TARGET, createdAt: '2027-01-08T05:00:00.000Z' }), doneAt: null };
const ENTRY = buildRecord('questionEntries', { ...TARGET, solved: 20, createdAt: '2027-01-08T06:00:00.000Z' });

test.each([
  ['in the topic', {}, {}, 20],
  ['in another topic', {}, { topicId: 'waves' }, 0],
  ['in any topic of the subject', { topicId: null }, { topicId: 'waves' }, 20],
  ['in another subject', { topicId: null }, { subjectId: 'history', topicId: null }, 0],
  ['in any subject', { subjectId: null, topicId: null }, {}, 20],
  ['created before the task', {}, { createdAt: '2027-01-08T04:00:00.000Z' }, 0],
  ['backdated to before the task', {}, { date: '2027-01-07' }, 0],
  ['created after the task was done', { doneAt: '2027-01-08T05:30:00.000Z' }, {}, 0],
])('progress from an entry %s', (_name, taskChanges, entryChanges, expectedCount) => {
  expect(countSolvedQuestions({ ...TASK, ...taskChanges }, [{ ...ENTRY, ...entryChanges }])).toBe(expectedCount);
});
