import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildCoachOptions,
  buildCoachTask,
  buildStudentDetail,
  buildTaskPage,
  LINKED_STUDENT_PATH,
} from '../../support/coach-builders';
import { ApiFailure } from '../../support/fake-api';
import { pressButton } from '../../support/press-button';
import { TEST_SUBJECT } from '../../support/record-builders';
import { renderApp } from '../../support/render-app';

const task = buildCoachTask({
  subjectId: TEST_SUBJECT.id,
  subject: TEST_SUBJECT,
  targetQuestionCount: 40,
  solvedCount: 24,
});
const TASK_PATH = `${LINKED_STUDENT_PATH}/tasks/${task.id}`;

function renderTasks(api = {}) {
  return renderApp('/coach/tasks', buildCoachOptions({ 'GET /coach/tasks': buildTaskPage([task]), ...api }));
}

test("shows each task's student and progress", async () => {
  await renderTasks();

  expect(await screen.findByText('Elif Yılmaz · 24 / 40')).toBeOnTheScreen();
});

test.each([
  ["the student's catalog failed to load", new ApiFailure(500, 'internal_error')],
  ['the student has deleted it', buildStudentDetail({ subjects: [{ ...TEST_SUBJECT, deletedAt: task.createdAt }] })],
])('an edit keeps the subject when %s', async (_description, studentResponse) => {
  const putTask = jest.fn();
  await renderTasks({
    [`PUT ${TASK_PATH}`]: putTask,
    [`GET ${LINKED_STUDENT_PATH}`]: studentResponse,
  });
  fireEvent.press(await screen.findByText(task.title));
  await pressButton('Edit');

  fireEvent.changeText(await screen.findByLabelText('Task'), 'Review integrals');
  await pressButton('Save');

  await screen.findByText('Saved');
  expect(putTask.mock.calls).toMatchObject([[{ title: 'Review integrals', subject: { name: 'Mathematics' } }]]);
});

test('shows the offline state with a retry', async () => {
  await renderApp('/coach/tasks', { profile: { role: 'coach' } });

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
