import { setTaskDone } from '@/services/tasks/task-actions';
import { selectDoneTasks, selectOpenTasks, selectTaskTarget } from '@/services/tasks/task-selectors';

import { buildRecord, TEST_SUBJECT } from '../../support/record-builders';
import { createTestServices } from '../../support/test-services';
import { DAY_MS } from '../../support/test-time';

const UNDATED = buildRecord('tasks', { title: 'undated' });
const LATER = buildRecord('tasks', { title: 'later', dueDate: '2027-01-20' });
const OVERDUE = buildRecord('tasks', { title: 'overdue', dueDate: '2027-01-02' });
const records = { tasks: [UNDATED, LATER, OVERDUE] };

function listTitles(tasks) {
  return tasks.map(({ title }) => title);
}

test('open tasks are ordered by due date, with undated ones last', async () => {
  const { store } = await createTestServices({ records });

  expect(listTitles(selectOpenTasks(store.getState()))).toEqual(['overdue', 'later', 'undated']);
});

test('a completed or deleted task leaves the open tasks', async () => {
  const services = await createTestServices({ records });
  selectOpenTasks(services.store.getState());

  setTaskDone(services, OVERDUE.id, true);
  services.records.deleteRecords('tasks', [LATER.id]);

  expect(listTitles(selectOpenTasks(services.store.getState()))).toEqual(['undated']);
});

test('a reopened task returns to its position', async () => {
  const services = await createTestServices({ records });
  setTaskDone(services, LATER.id, true);
  selectOpenTasks(services.store.getState());

  setTaskDone(services, LATER.id, false);

  expect(listTitles(selectOpenTasks(services.store.getState()))).toEqual(['overdue', 'later', 'undated']);
});

test('no open task remains after sign-out', async () => {
  const { store, account } = await createTestServices({ records });
  selectOpenTasks(store.getState());

  await account.closeSession();

  expect(selectOpenTasks(store.getState())).toEqual([]);
});

test('done tasks are the latest completions across partitions', async () => {
  const services = await createTestServices({ records });
  setTaskDone(services, UNDATED.id, true);
  setTaskDone(services, OVERDUE.id, true);
  services.adapters.clock.advanceByMs(40 * DAY_MS);
  setTaskDone(services, LATER.id, true);
  services.adapters.clock.advanceByMs(DAY_MS);

  setTaskDone(services, UNDATED.id, true);

  expect(listTitles(selectDoneTasks(services.store.getState(), 2))).toEqual(['undated', 'later']);
});

test('a deleted task does not count toward the limit of done tasks', async () => {
  const services = await createTestServices({ records });
  setTaskDone(services, UNDATED.id, true);
  services.adapters.clock.advanceByMs(DAY_MS);
  setTaskDone(services, LATER.id, true);

  services.records.deleteRecords('tasks', [LATER.id]);

  expect(listTitles(selectDoneTasks(services.store.getState(), 1))).toEqual(['undated']);
});

test('a task whose topic was deleted targets its subject', async () => {
  const topic = buildRecord('topics', { deletedAt: TEST_SUBJECT.createdAt });
  const { store } = await createTestServices({ records: { subjects: [TEST_SUBJECT], topics: [topic] } });

  const target = selectTaskTarget(store.getState(), { ...LATER, subjectId: TEST_SUBJECT.id, topicId: topic.id });

  expect(target).toEqual({ subjectId: TEST_SUBJECT.id, topicId: null });
});
