import { toLocalDate } from '@/lib/local-date';
import { editAssignedTask, listStudentTasks } from '@/services/api/generated/sdk.gen';
import { unlinkPartner } from '@/services/links/link-queries';
import { selectTaskSummary } from '@/services/tasks/progress-selectors';
import { setTaskDone } from '@/services/tasks/task-actions';
import { selectTask } from '@/services/tasks/task-selectors';
import fc from 'fast-check';

import { createFakeAdapters } from '../support/fake-adapters';
import { assignTaskAs, COACH_PROFILE, linkAccounts } from '../support/link-fixtures';
import { buildRecord, TEST_SUBJECT } from '../support/record-builders';
import { connectDevice, createServerAccount } from '../support/server-accounts';
import { startTestServer, type TestServer } from '../support/test-server';
import { getInstantMs, HOUR_MS, TEST_START_MS } from '../support/test-time';

const OTHER_SUBJECT = buildRecord('subjects', { name: 'History' });
const TOPIC = buildRecord('topics');
const TARGETS = [
  { subjectId: TEST_SUBJECT.id, topicId: TOPIC.id },
  { subjectId: TEST_SUBJECT.id, topicId: null },
  { subjectId: OTHER_SUBJECT.id, topicId: null },
];

const timestampArbitrary = fc.nat(72).map((hourCount) => new Date(TEST_START_MS - hourCount * HOUR_MS).toISOString());
const dateArbitrary = fc.constantFrom('2027-01-05', '2027-01-06', '2027-01-07', '2027-01-08');

function sampleRecords(collection, fields, targets, recordCount) {
  return fc
    .sample(fc.tuple(fc.record(fields), fc.constantFrom(...targets)), { seed: 1, numRuns: recordCount })
    .map(([values, target]) => buildRecord(collection, { ...values, ...target }));
}

let server: TestServer;

async function createLinkedPair(records = {}) {
  const student = await createServerAccount(server, { records });
  const coach = await createServerAccount(server, { profile: COACH_PROFILE });
  return { student, coach, linkId: await linkAccounts(coach, student) };
}

async function listCoachTasks(coach, student) {
  return (await listStudentTasks({ client: coach.client, path: { studentId: student.accountId } })).data.tasks;
}

function getPhoneSummary({ store }, taskId, nowMs = TEST_START_MS) {
  return selectTaskSummary(store.getState(), selectTask(store.getState(), taskId), toLocalDate(nowMs));
}

beforeAll(async () => {
  server = await startTestServer();
});

beforeEach(() => server.setNowMs(TEST_START_MS));

afterAll(() => server.stopServer());

test("the phone and the coach's API agree on the status and progress of generated tasks", async () => {
  const taskFields = {
    createdAt: timestampArbitrary,
    dueDate: fc.option(dateArbitrary),
    targetQuestionCount: fc.option(fc.constant(40)),
  };
  const entryFields = {
    createdAt: timestampArbitrary,
    date: dateArbitrary,
    solved: fc.integer({ min: 1, max: 500 }),
    deletedAt: fc.option(timestampArbitrary, { freq: 2 }),
  };
  const tasks = sampleRecords('tasks', taskFields, [...TARGETS, { subjectId: null, topicId: null }], 80);
  const { student, coach } = await createLinkedPair({
    subjects: [TEST_SUBJECT, OTHER_SUBJECT],
    topics: [TOPIC],
    questionEntries: sampleRecords('questionEntries', entryFields, TARGETS, 300),
    tasks,
    taskCompletions: fc
      .sample(fc.option(timestampArbitrary), { seed: 2, numRuns: 40 })
      .map((doneAt, index) => buildRecord('taskCompletions', { id: tasks[index].id, doneAt })),
  });
  const phone = await connectDevice(server, student);

  const coachTasks = await listCoachTasks(coach, student);

  expect(new Set(coachTasks.filter(({ solvedCount }) => solvedCount > 0).map(({ status }) => status)).size).toBe(3);
  expect(coachTasks).toMatchObject(coachTasks.map(({ id }) => getPhoneSummary(phone, id)));
});

test.each([
  ['23:59', '2027-01-10', 'open'],
  ['00:00', '2027-01-11', 'overdue'],
])('at %s on %s in Istanbul, a task due 10 January is %s, also for a coach in New York', async (time, date, status) => {
  const { student, coach } = await createLinkedPair();
  const coachAdapters = createFakeAdapters();
  coachAdapters.locale.getTimeZone = () => 'America/New_York';
  await connectDevice(server, coach, coachAdapters);
  const taskId = await assignTaskAs(coach, student, { dueDate: '2027-01-10' });
  const phone = await connectDevice(server, student);

  await server.setNowMs(getInstantMs(time, date));

  expect(await listCoachTasks(coach, student)).toMatchObject([{ status }]);
  expect(getPhoneSummary(phone, taskId, getInstantMs(time, date)).status).toBe(status);
});

test("an offline completion and a coach's later edit both survive", async () => {
  const { student, coach } = await createLinkedPair();
  const taskId = await assignTaskAs(coach, student);
  const phone = await connectDevice(server, student);
  setTaskDone(phone, taskId, true);
  const body = { title: 'Edited', note: '', dueDate: null, targetQuestionCount: null, subject: null, topic: null };
  await editAssignedTask({ client: coach.client, path: { studentId: student.accountId, taskId }, body });

  await phone.sync.syncNow();

  expect(getPhoneSummary(phone, taskId)).toMatchObject({ title: 'Edited', status: 'done' });
  expect(await listCoachTasks(coach, student)).toMatchObject([{ title: 'Edited', status: 'done' }]);
});

test("a coach's task becomes the student's own after an unlink", async () => {
  const { student, coach, linkId } = await createLinkedPair();
  const taskId = await assignTaskAs(coach, student);
  const phone = await connectDevice(server, student);

  await unlinkPartner(phone, linkId);
  await phone.sync.syncNow();

  expect(getPhoneSummary(phone, taskId)).toMatchObject({ createdBy: student.accountId, coachName: null });
});
