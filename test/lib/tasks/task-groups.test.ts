import { listTaskItems } from '@/lib/tasks/task-groups';

import { buildRecord } from '../../support/record-builders';
import { TEST_DATE } from '../../support/test-time';

test.each([
  ['2027-01-07', null, 'overdue'],
  [TEST_DATE, null, 'today'],
  ['2027-01-09', null, 'upcoming'],
  [null, null, 'undated'],
  ['2027-01-07', '2027-01-08T07:00:00.000Z', 'done'],
])('a task with dueDate %s and doneAt %s is listed under %s', (dueDate, doneAt, expectedGroup) => {
  const task = { ...buildRecord('tasks', { dueDate }), doneAt };

  expect(listTaskItems([task], TEST_DATE).map(({ key }) => key)).toEqual([expectedGroup, task.id]);
});
