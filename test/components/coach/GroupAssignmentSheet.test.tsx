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
const DONE_TASK_PATH = `/coach/students/${doneTask.studentId}/tasks/${doneTask.id}`;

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

test('a withdrawal can keep the done tasks', async () => {
  const deleteOpenTask = jest.fn();
  const deleteDoneTask = jest.fn();
  await openGroupSheet({ [`DELETE ${OPEN_TASK_PATH}`]: deleteOpenTask, [`DELETE ${DONE_TASK_PATH}`]: deleteDoneTask });

  await pressButton('Withdraw');
  await pressButton('Only from the 1 not done');

  await screen.findByText('Task withdrawn');
  expect(deleteOpenTask).toHaveBeenCalledTimes(1);
  expect(deleteDoneTask).not.toHaveBeenCalled();
});

test.each([
  [new ApiFailure(404, 'not_found'), /^Task withdrawn/],
  [new ApiFailure(500, 'internal_error'), /^Something went wrong on our side/],
])('a withdrawal in which one task fails with %j reports %s', async (failure, expectedMessage) => {
  await openGroupSheet({ [`DELETE ${OPEN_TASK_PATH}`]: undefined, [`DELETE ${DONE_TASK_PATH}`]: failure });

  await pressButton('Withdraw');
  await pressButton('Withdraw from 2 students');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
