import { expect, test } from 'vitest';

import { assignOneTask, buildAssignment, linkUsers, signInLinkedPair, signInStudent } from '../support/coaching.js';
import { AFTER_CREATION, BEFORE_CREATION, buildRecord, NOW } from '../support/records.js';
import { startTestApi } from '../support/test-api.js';

const api = await startTestApi();
const subject = buildRecord('subjects');
const otherSubject = buildRecord('subjects');
const topic = buildRecord('topics', { subjectId: subject.id });

test.each(['open', 'overdue', 'done'])('the filter %s returns that task and both counts', async (status) => {
  const { coach, student } = await signInLinkedPair(api);
  await assignOneTask(coach, student, { title: 'open' });
  await assignOneTask(coach, student, { title: 'overdue', dueDate: '2027-01-07' });
  const { id } = await assignOneTask(coach, student, { title: 'done', dueDate: '2027-01-07' });
  await student.sync({ taskCompletions: [buildRecord('taskCompletions', { id })] });

  const { body } = await coach.http.get('/coach/tasks').query({ status });

  expect(body).toMatchObject({ tasks: [{ title: status, status }], openCount: 1, overdueCount: 1 });
});

test("the student filter leaves out other students' tasks", async () => {
  const { coach, student } = await signInLinkedPair(api);
  const otherStudent = await signInStudent(api, { displayName: 'Can' });
  await linkUsers(coach, otherStudent);
  await coach.http.post('/coach/tasks').send(buildAssignment([student, otherStudent]));

  const { body } = await coach.http.get('/coach/tasks').query({ studentId: otherStudent.accountId });

  expect(body).toMatchObject({ tasks: [{ studentName: 'Can' }], openCount: 1 });
});

test('pages hold each task once, newest first', async () => {
  const { coach, student } = await signInLinkedPair(api);
  await assignOneTask(coach, student, { title: '1' });
  await assignOneTask(coach, student, { title: '2' });
  await assignOneTask(coach, student, { title: '3' });

  const firstPage = await coach.http.get('/coach/tasks').query({ limit: 2 });
  const secondPage = await coach.http.get('/coach/tasks').query({ limit: 2, cursor: firstPage.body.nextCursor });

  expect(firstPage.body.tasks).toMatchObject([{ title: '3' }, { title: '2' }]);
  expect(secondPage.body).toMatchObject({ tasks: [{ title: '1' }], nextCursor: null });
});

test('a malformed cursor is refused', async () => {
  const { coach } = await signInLinkedPair(api);

  expect((await coach.http.get('/coach/tasks').query({ cursor: 'a_b_c' })).status).toBe(400);
});

test("a student's own task is in that student's list, and not among the assigned tasks", async () => {
  const { coach, student } = await signInLinkedPair(api);
  await student.sync({
    subjects: [subject],
    topics: [topic],
    tasks: [buildRecord('tasks', { subjectId: subject.id, topicId: topic.id })],
  });

  const { body } = await coach.http.get(`/coach/students/${student.accountId}/tasks`);

  expect(body.tasks).toMatchObject([
    { createdBy: student.accountId, subject: { name: 'Coğrafya', colorIndex: 3 }, topic: { name: 'İklim' } },
  ]);
  expect((await coach.http.get('/coach/tasks')).body).toMatchObject({ tasks: [], openCount: 0 });
});

test.each([
  ['in the topic', {}, {}, 20],
  ['in the subject, for a task with a topic', {}, { topicId: null }, 0],
  ['in a topic, for a task with only its subject', { topicId: null }, {}, 20],
  ['in another subject', { topicId: null }, { subjectId: otherSubject.id, topicId: null }, 0],
  ['in any subject, for a task without one', { subjectId: null, topicId: null }, {}, 20],
  ['created before the task', {}, { createdAt: BEFORE_CREATION }, 0],
  ['backdated to before the task', {}, { date: '2027-01-07' }, 0],
  ['that is deleted', {}, { deletedAt: NOW }, 0],
])('the progress from an entry %s', async (_description, taskFields, entryFields, solvedCount) => {
  const { coach, student } = await signInLinkedPair(api);
  const catalogIds = { subjectId: subject.id, topicId: topic.id };
  await student.sync({
    subjects: [subject, otherSubject],
    topics: [topic],
    tasks: [buildRecord('tasks', { ...catalogIds, targetQuestionCount: 40, ...taskFields })],
    questionEntries: [buildRecord('questionEntries', { ...catalogIds, createdAt: AFTER_CREATION, ...entryFields })],
  });

  const { body } = await coach.http.get(`/coach/students/${student.accountId}/tasks`);

  expect(body.tasks).toMatchObject([{ solvedCount }]);
});

test('the progress of a done task leaves out later entries', async () => {
  const { coach, student } = await signInLinkedPair(api);
  const task = buildRecord('tasks', { targetQuestionCount: 40 });
  await student.sync({
    subjects: [subject],
    tasks: [task],
    taskCompletions: [buildRecord('taskCompletions', { id: task.id, doneAt: AFTER_CREATION })],
    questionEntries: [AFTER_CREATION, NOW].map((createdAt) =>
      buildRecord('questionEntries', { subjectId: subject.id, createdAt }),
    ),
  });

  const { body } = await coach.http.get(`/coach/students/${student.accountId}/tasks`);

  expect(body.tasks).toMatchObject([{ status: 'done', solvedCount: 20 }]);
});

test.each([
  [{}, ['done today', 'open']],
  [{ doneSince: '2026-12-01T00:00:00Z' }, ['done in December', 'done today', 'open']],
])("a student's list with the query %j holds %j", async (query, expectedTitles) => {
  const { coach, student } = await signInLinkedPair(api);
  const oldTask = buildRecord('tasks', { title: 'done in December', createdAt: '2026-11-03T00:00:00Z' });
  const recentTask = buildRecord('tasks', { title: 'done today', createdAt: '2026-11-02T00:00:00Z' });
  await student.sync({
    tasks: [oldTask, recentTask, buildRecord('tasks', { title: 'open', createdAt: '2026-11-01T00:00:00Z' })],
    taskCompletions: [
      buildRecord('taskCompletions', { id: oldTask.id, doneAt: '2026-12-01T00:00:00Z' }),
      buildRecord('taskCompletions', { id: recentTask.id }),
    ],
  });

  const { body } = await coach.http.get(`/coach/students/${student.accountId}/tasks`).query(query);

  expect(body.tasks).toMatchObject(expectedTitles.map((title) => ({ title })));
});
