import {
  dropPartialAssignment,
  groupAssignments,
  sortRecipientTasks,
  summarizeAssignment,
} from '@/lib/coach/assignments';

import { buildCoachTask } from '../../support/coach-builders';
import { TEST_SUBJECT } from '../../support/record-builders';

const LATER = '2027-01-08T06:30:00.000Z';

test('groups the copies of one task', () => {
  const tasks = [buildCoachTask({ studentName: 'Elif' }), buildCoachTask({ studentName: 'Can' })];

  expect(groupAssignments(tasks)).toMatchObject([{ tasks }]);
});

test.each([
  ['assigned later', { createdAt: LATER }],
  ['edited separately', { updatedAt: LATER }],
  ['with another title', { title: 'Optics' }],
])('a task %s is a separate assignment', (_description, overrides) => {
  expect(groupAssignments([buildCoachTask(overrides), buildCoachTask()])).toHaveLength(2);
});

test('the template is a copy that has the subject', () => {
  const matchedTask = buildCoachTask({ subject: TEST_SUBJECT });

  const [assignment] = groupAssignments([buildCoachTask(), matchedTask, buildCoachTask()]);

  expect(assignment.template).toBe(matchedTask);
});

test('drops the assignment at the end of a page', () => {
  const newerTask = buildCoachTask({ createdAt: LATER });

  expect(dropPartialAssignment([newerTask, buildCoachTask(), buildCoachTask()])).toEqual([newerTask]);
});

test('keeps an assignment that fills the page', () => {
  const tasks = [buildCoachTask(), buildCoachTask()];

  expect(dropPartialAssignment(tasks)).toEqual(tasks);
});

test('sorts recipients by urgency, then by name', () => {
  const [assignment] = groupAssignments([
    buildCoachTask({ studentName: 'Ali', status: 'done' }),
    buildCoachTask({ studentName: 'Defne' }),
    buildCoachTask({ studentName: 'Çağla' }),
    buildCoachTask({ studentName: 'Zeynep', status: 'overdue' }),
  ]);

  const names = sortRecipientTasks(assignment).map(({ studentName }) => studentName);

  expect(names).toEqual(['Zeynep', 'Çağla', 'Defne', 'Ali']);
});

test('an assignment is open while one recipient is not done', () => {
  const [assignment] = groupAssignments([buildCoachTask({ status: 'done', doneAt: LATER }), buildCoachTask()]);

  expect(summarizeAssignment(assignment)).toMatchObject({ status: 'open', doneAt: null });
});
