import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildCoachOptions,
  buildCoachTask,
  buildDashboard,
  buildOverview,
  buildTaskPage,
} from '../../support/coach-builders';
import { ApiFailure } from '../../support/fake-api';
import { pressButton } from '../../support/press-button';
import { renderApp } from '../../support/render-app';

const otherStudent = buildOverview({ displayName: 'Can Demir' });
const openTask = buildCoachTask();
const doneTask = buildCoachTask({ studentId: otherStudent.id, studentName: 'Can Demir', status: 'done' });
const OPEN_TASK_PATH = `/coach/students/${openTask.studentId}/tasks/${openTask.id}`;

async function openGroupSheet(api = {}) {
  await renderApp(
    '/coach/tasks',
    buildCoachOptions({
      'GET /coach/dashboard': buildDashboard([buildOverview(), otherStudent]),
      'GET /coach/tasks': buildTaskPage([openTask, doneTask]),
      ...api,
    }),
  );
  fireEvent.press(await screen.findByText('2 students · 1 done'));
}

async function renameTask(title: string) {
  await pressButton('Edit');
  fireEvent.changeText(await screen.findByLabelText('Task'), title);
  await pressButton('Save');
  await screen.findByText('Saved');
}

test("an edit changes every recipient's task in one request", async () => {
  const postTasks = jest.fn().mockReturnValue({ tasks: [openTask, doneTask] });
  await openGroupSheet({ 'POST /coach/tasks': postTasks });

  await renameTask('Limits');

  const recipients = [{ taskId: openTask.id }, { taskId: doneTask.id }];
  expect(postTasks.mock.calls).toMatchObject([[{ title: 'Limits', recipients }]]);
});

test('an edit omits a recipient who is no longer linked', async () => {
  const postTasks = jest.fn().mockReturnValue({ tasks: [openTask] });
  await openGroupSheet({ 'POST /coach/tasks': postTasks, 'GET /coach/dashboard': buildDashboard([buildOverview()]) });

  await renameTask('Limits');

  expect(postTasks.mock.calls).toMatchObject([[{ recipients: [{ taskId: openTask.id }] }]]);
});

test("a recipient's row edits only that task", async () => {
  const putTask = jest.fn();
  await openGroupSheet({ [`PUT ${OPEN_TASK_PATH}`]: putTask });

  await pressButton(/^Elif Yılmaz/);
  await renameTask('Limits');

  expect(putTask.mock.calls).toMatchObject([[{ title: 'Limits' }]]);
});

test.each([
  ['Withdraw from 2 students', [{ taskId: openTask.id }, { taskId: doneTask.id }]],
  ['Withdraw unfinished (1)', [{ taskId: openTask.id }]],
])('%j withdraws those tasks in one request', async (buttonName, recipients) => {
  const postWithdrawal = jest.fn();
  await openGroupSheet({ 'POST /coach/task-withdrawals': postWithdrawal });

  await pressButton('Withdraw');
  await pressButton(buttonName);

  await screen.findByText('Task withdrawn');
  expect(postWithdrawal.mock.calls).toMatchObject([[{ recipients }]]);
});

test('a failed withdrawal is reported and keeps the sheet open', async () => {
  await openGroupSheet({ 'POST /coach/task-withdrawals': new ApiFailure(500, 'internal_error') });

  await pressButton('Withdraw');
  await pressButton('Withdraw from 2 students');

  expect(await screen.findByText(/^Something went wrong on our side/)).toBeOnTheScreen();
  expect(screen.getByText('Task for 2 students')).toBeOnTheScreen();
});
