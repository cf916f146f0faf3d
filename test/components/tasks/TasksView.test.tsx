import { act, fireEvent, screen } from '@testing-library/react-native';

import { selectOpenTasks, selectTask } from '@/services/tasks/task-selectors';
import { selectActivePhase } from '@/services/timer/timer-selectors';

import { pressButton } from '../../support/press-button';
import { buildRecord, TEST_SUBJECT } from '../../support/record-builders';
import { renderApp } from '../../support/render-app';
import { DAY_MS, TEST_DATE } from '../../support/test-time';

const TOPIC = buildRecord('topics');
const TARGET = { subjectId: TEST_SUBJECT.id, topicId: TOPIC.id };
const TASK = buildRecord('tasks', { ...TARGET, title: 'Chain rule', dueDate: TEST_DATE, targetQuestionCount: 10 });
const records = { subjects: [TEST_SUBJECT], topics: [TOPIC], tasks: [TASK] };

test('a new task is listed under its due group', async () => {
  await renderApp('/student/tasks', { records });
  await pressButton('Add a task');
  fireEvent.changeText(await screen.findByLabelText('Task'), ' Optics ');
  fireEvent.press(screen.getByRole('radio', { name: 'Tomorrow' }));

  await pressButton('Save');

  expect(await screen.findByRole('checkbox', { name: 'Optics' })).not.toBeChecked();
  expect(screen.getByText('Upcoming')).toBeOnTheScreen();
});

test('a task turns overdue while the screen is open', async () => {
  const { advanceTime } = await renderApp('/student/tasks', { records });

  await advanceTime(DAY_MS);

  expect(await screen.findByText('Due yesterday')).toBeOnTheScreen();
});

test("a coach's task can be completed but not edited", async () => {
  const tasks = [{ ...TASK, createdBy: 'coach-1', coachName: 'Murat Aydın' }];
  const { services } = await renderApp(`/student/tasks?taskId=${TASK.id}`, { records: { ...records, tasks } });
  await screen.findByText('Only Murat Aydın can change or withdraw this task.');
  expect(screen.queryAllByRole('button', { name: /Save|Delete/ }).length).toBe(0);

  await pressButton('Mark done');

  expect(selectOpenTasks(services.store.getState())).toEqual([]);
});

test("a coach's task shows the days until its due date", async () => {
  const tasks = [{ ...TASK, createdBy: 'coach-1', coachName: 'Murat Aydın', dueDate: '2027-01-12' }];

  await renderApp(`/student/tasks?taskId=${TASK.id}`, { records: { ...records, tasks } });

  expect(await screen.findByText('In 4 days')).toBeOnTheScreen();
});

test("the play button on Today starts a block on the task's topic", async () => {
  const { services, getPathname } = await renderApp('/student/today', { records });

  await pressButton('Start focus: Chain rule');

  expect(selectActivePhase(services.store.getState())?.target).toEqual(TARGET);
  expect(getPathname()).toBe('/student/focus');
});

test('reaching the question target offers completion and leaves the task open', async () => {
  const { services } = await renderApp('/student/today', { records });

  await act(async () => services.records.createRecord('questionEntries', buildRecord('questionEntries', TARGET)));

  expect(await screen.findByText('Question target reached: Chain rule')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Mark done: Chain rule' })).toBeOnTheScreen();
});

test('a completed task stays in its position on Today, so a double tap cannot reach the next task', async () => {
  await renderApp('/student/today', { records: { ...records, tasks: [TASK, buildRecord('tasks')] } });

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Chain rule' }));

  expect(screen.getAllByRole('checkbox')[0]).toBeChecked();
});

test('a completed task then moves to the done group', async () => {
  const { advanceTime } = await renderApp('/student/tasks', { records });
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Chain rule' }));

  await advanceTime(1000);

  expect(screen.getByRole('heading', { name: 'Done' })).toBeOnTheScreen();
});

test('undoing a reopening restores the original completion time', async () => {
  const doneAt = '2027-01-05T09:00:00.000Z';
  const taskCompletions = [buildRecord('taskCompletions', { id: TASK.id, doneAt })];
  const { services } = await renderApp('/student/tasks', { records: { ...records, taskCompletions } });
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Chain rule' }));

  await pressButton('Undo');

  expect(selectTask(services.store.getState(), TASK.id)?.doneAt).toBe(doneAt);
});

test('an edit survives a deletion of the task while its form is open', async () => {
  const { services } = await renderApp(`/student/tasks?taskId=${TASK.id}`, { records });
  fireEvent.changeText(await screen.findByLabelText('Task'), 'Product rule');
  await act(async () => services.records.deleteRecords('tasks', [TASK.id]));

  await pressButton('Save');

  expect(selectTask(services.store.getState(), TASK.id)?.title).toBe('Product rule');
});
