import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildCoachOptions,
  buildCoachTask,
  buildDashboard,
  buildOverview,
  LINKED_STUDENT_ID,
} from '../../support/coach-builders';
import { ApiFailure } from '../../support/fake-api';
import { pressButton } from '../../support/press-button';
import { renderApp } from '../../support/render-app';

const flaggedStudent = buildOverview({ displayName: 'Can Demir', examTrack: 'LGS', overdueTaskCount: 2 });

/** Returns the mock that receives each request body of `POST /coach/tasks`. */
async function openAssignSheet(url: string) {
  const postTasks = jest.fn().mockReturnValue({ tasks: [buildCoachTask()] });
  const dashboard = buildDashboard([buildOverview(), flaggedStudent]);
  await renderApp(url, buildCoachOptions({ 'GET /coach/dashboard': dashboard, 'POST /coach/tasks': postTasks }));
  await pressButton('Assign task');
  return postTasks;
}

async function submitTask(title: string, buttonName = 'Assign') {
  fireEvent.changeText(await screen.findByLabelText('Task'), title);
  await pressButton(buttonName);
}

test.each(['Needs attention (1)', 'LGS (1)'])('assigns a task to the group %j', async (groupLabel) => {
  const postTasks = await openAssignSheet('/coach/tasks');

  await pressButton(groupLabel);
  await pressButton('Continue (1)');
  await submitTask('Limits');

  expect(await screen.findByText('Task assigned')).toBeOnTheScreen();
  expect(postTasks.mock.calls).toMatchObject([[{ title: 'Limits', recipients: [{ studentId: flaggedStudent.id }] }]]);
});

test('"Assign and add another" keeps the recipients and uses new task ids', async () => {
  const postTasks = await openAssignSheet('/coach/tasks');
  await pressButton('Select all');
  await pressButton('Continue (2)');

  await submitTask('Limits', 'Assign and add another');
  await waitFor(() => expect(screen.getByLabelText('Task')).toHaveDisplayValue(''));
  await submitTask('Optics');

  await waitFor(() => expect(postTasks).toHaveBeenCalledTimes(2));
  const taskIds = postTasks.mock.calls.flatMap(([body]) => body.recipients.map(({ taskId }) => taskId));
  expect(new Set(taskIds).size).toBe(4);
});

test('a task without a title is not sent', async () => {
  const postTasks = await openAssignSheet(`/coach/student/${LINKED_STUDENT_ID}`);
  await screen.findByLabelText('Students: Elif Yılmaz');

  await submitTask('  ');

  expect(await screen.findByText('Check the marked fields above.')).toBeOnTheScreen();
  expect(postTasks).not.toHaveBeenCalled();
});

test('a retry after a failure sends the same input and task ids', async () => {
  const postTasks = await openAssignSheet(`/coach/student/${LINKED_STUDENT_ID}`);
  postTasks.mockReturnValueOnce(new ApiFailure(500, 'internal_error'));
  await screen.findByLabelText('Students: Elif Yılmaz');
  await submitTask('Limits');
  await screen.findByText(/^Something went wrong on our side/);

  await pressButton('Assign');

  await screen.findByText('Task assigned');
  expect(postTasks.mock.calls[1]).toEqual(postTasks.mock.calls[0]);
});

test('reports a subject that the server could not match', async () => {
  await openAssignSheet(`/coach/student/${LINKED_STUDENT_ID}`);
  await screen.findByLabelText('Students: Elif Yılmaz');
  fireEvent.press(screen.getByRole('button', { name: /^Subject/ }));
  fireEvent.press(await screen.findByText('0 topics', { includeHiddenElements: true }));
  fireEvent.press(await screen.findByText('No particular topic', { includeHiddenElements: true }));

  await submitTask('Limits');

  expect(await screen.findByText(/1 student doesn’t have that subject or topic/)).toBeOnTheScreen();
});
