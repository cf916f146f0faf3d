import { chooseCatalogOwner, sortStudentTasks } from '@/lib/coach/coach-tasks';

import { buildCoachTask, buildOverview } from '../../support/coach-builders';

test('lists unfinished tasks by due date before done ones', () => {
  const tasks = [
    buildCoachTask({ title: 'Done', status: 'done', dueDate: '2027-01-01' }),
    buildCoachTask({ title: 'Undated' }),
    buildCoachTask({ title: 'Overdue', status: 'overdue', dueDate: '2027-01-05' }),
  ];

  expect(sortStudentTasks(tasks).map(({ title }) => title)).toEqual(['Overdue', 'Undated', 'Done']);
});

test('the catalog comes from a recipient with a session and the most common exam', () => {
  const recipients = [
    buildOverview({ displayName: 'Defne', examTrack: 'LGS', examField: null }),
    buildOverview({ displayName: 'Can', lastSessionEndedAt: null }),
    buildOverview({ displayName: 'Elif' }),
  ];

  expect(chooseCatalogOwner(recipients)?.displayName).toBe('Elif');
});

test('the catalog comes from the first recipient when no recipient has a session', () => {
  const student = buildOverview({ lastSessionEndedAt: null });

  expect(chooseCatalogOwner([student])).toBe(student);
});
