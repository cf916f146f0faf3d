import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import {
  assignOneTask,
  buildAssignment,
  buildTaskFields,
  linkUsers,
  pullLiveRecords,
  signInCoach,
  signInLinkedPair,
  signInStudent,
} from '../support/coaching.js';
import { AFTER_CREATION, buildRecord, CREATED_AT } from '../support/records.js';
import { startTestApi } from '../support/test-api.js';

const api = await startTestApi();
const subject = buildRecord('subjects', { name: 'TYT Coğrafya' });
const topic = buildRecord('topics', { subjectId: subject.id, name: 'Işık ve İklim' });
const [otherSubjectId, otherTopicId] = [randomUUID(), randomUUID()];

test('the student receives an assigned task, a notification and a push', async () => {
  const { coach, student } = await signInLinkedPair(api);

  const task = await assignOneTask(coach, student, { title: 'Paragraf' });

  expect(task).toMatchObject({ status: 'open', studentName: 'Ayşe', doneAt: null, solvedCount: 0 });
  expect(await pullLiveRecords(student, 'tasks')).toMatchObject([
    { id: task.id, createdBy: coach.accountId, coachName: 'Murat' },
  ]);
  expect((await pullLiveRecords(student, 'notifications')).at(-1)).toMatchObject({
    kind: 'task_assigned',
    parameters: { taskId: task.id, title: 'Paragraf', coachName: 'Murat' },
  });
  expect(api.sentPushes.at(-1)).toEqual({
    profileId: student.accountId,
    title: 'Yeni görev',
    body: 'Murat: Paragraf',
    url: '/student/tasks',
  });
});

test('a retried assignment to two students duplicates no task or notification', async () => {
  const { coach, student } = await signInLinkedPair(api);
  const otherStudent = await signInStudent(api);
  await linkUsers(coach, otherStudent);
  const assignment = buildAssignment([student, otherStudent]);
  await coach.http.post('/coach/tasks').send(assignment).expect(200);
  const expectedPushCount = api.sentPushes.length;

  await coach.http
    .post('/coach/tasks')
    .send({ ...assignment, title: 'Düzeltildi' })
    .expect(200);

  expect((await coach.http.get('/coach/tasks')).body.tasks).toMatchObject([
    { title: 'Düzeltildi' },
    { title: 'Düzeltildi' },
  ]);
  expect(api.sentPushes).toHaveLength(expectedPushCount);
});

test("one assignment reaches each student's next sync with that student's own topic", async () => {
  const { coach, student } = await signInLinkedPair(api);
  const otherStudent = await signInStudent(api);
  await linkUsers(coach, otherStudent);
  const { cursor } = await student.sync({ subjects: [subject], topics: [topic] });
  const { cursor: otherCursor } = await otherStudent.sync({
    subjects: [{ ...subject, id: otherSubjectId }],
    topics: [{ ...topic, id: otherTopicId, subjectId: otherSubjectId }],
    decks: [buildRecord('decks')],
  });

  await coach.http.post('/coach/tasks').send(buildAssignment([student, otherStudent], { subject, topic }));

  expect([await student.sync({}, cursor), await otherStudent.sync({}, otherCursor)]).toMatchObject([
    { changes: { tasks: [{ topicId: topic.id }], notifications: [{ kind: 'task_assigned' }] } },
    { changes: { tasks: [{ topicId: otherTopicId }], notifications: [{ kind: 'task_assigned' }] } },
  ]);
});

test('an assignment that includes an unlinked student creates no task', async () => {
  const { coach, student } = await signInLinkedPair(api);

  await coach.http
    .post('/coach/tasks')
    .send(buildAssignment([student, await signInStudent(api)]))
    .expect(404);

  expect(await pullLiveRecords(student, 'tasks')).toEqual([]);
});

test('a student cannot be listed twice', async () => {
  const { coach, student } = await signInLinkedPair(api);

  expect((await coach.http.post('/coach/tasks').send(buildAssignment([student, student]))).status).toBe(400);
});

test.each([
  ['the same ids under other names', { name: 'Cog' }, { name: 'Konu 1' }, subject.id, topic.id],
  [
    'the same names, typed differently',
    { id: otherSubjectId, name: 'tyt  cografya' },
    { id: otherTopicId, subjectId: otherSubjectId, name: 'ISIK VE iklim' },
    otherSubjectId,
    otherTopicId,
  ],
  ['only the subject', {}, { id: otherTopicId, name: 'Nüfus' }, subject.id, null],
  [
    "the topic's name under another subject",
    { id: otherSubjectId, name: 'Fizik' },
    { id: otherTopicId, subjectId: otherSubjectId },
    null,
    null,
  ],
  ['a deleted subject', { deletedAt: CREATED_AT }, {}, null, null],
])(
  'a subject and topic are matched for a student with %s',
  async (_description, subjectFields, topicFields, subjectId, topicId) => {
    const { coach, student } = await signInLinkedPair(api);
    await student.sync({ subjects: [{ ...subject, ...subjectFields }], topics: [{ ...topic, ...topicFields }] });

    expect(await assignOneTask(coach, student, { subject, topic })).toMatchObject({ subjectId, topicId });
  },
);

test("a coach's edit and the student's offline completion both hold", async () => {
  const { coach, student } = await signInLinkedPair(api);
  const { id } = await assignOneTask(coach, student);

  await coach.http
    .put(`/coach/students/${student.accountId}/tasks/${id}`)
    .send(buildTaskFields({ title: '60 soru' }))
    .expect(204);
  await student.sync({ taskCompletions: [buildRecord('taskCompletions', { id })] });

  expect((await coach.http.get('/coach/tasks')).body.tasks).toMatchObject([
    { title: '60 soru', status: 'done', doneAt: CREATED_AT },
  ]);
});

test('an edit keeps a subject that the student has deleted', async () => {
  const { coach, student } = await signInLinkedPair(api);
  await student.sync({ subjects: [subject] });
  const { id } = await assignOneTask(coach, student, { subject });
  await student.sync({ subjects: [{ ...subject, updatedAt: AFTER_CREATION, deletedAt: AFTER_CREATION }] });

  await coach.http
    .put(`/coach/students/${student.accountId}/tasks/${id}`)
    .send(buildTaskFields({ subject, title: '60 soru' }));

  expect(await pullLiveRecords(student, 'tasks')).toMatchObject([{ title: '60 soru', subjectId: subject.id }]);
});

test('a withdrawn task disappears with its notification', async () => {
  const { coach, student } = await signInLinkedPair(api);
  const { id } = await assignOneTask(coach, student);

  await coach.http.delete(`/coach/students/${student.accountId}/tasks/${id}`).expect(204);

  expect((await coach.http.get('/coach/tasks')).body).toMatchObject({ tasks: [], openCount: 0 });
  expect(await pullLiveRecords(student, 'tasks')).toEqual([]);
  expect(await pullLiveRecords(student, 'notifications')).toMatchObject([{ kind: 'coach_linked' }]);
});

test("another coach's task cannot be edited, withdrawn or replaced", async () => {
  const { coach, student } = await signInLinkedPair(api);
  const { id: taskId, studentId } = await assignOneTask(coach, student);
  const otherCoach = await signInCoach(api);
  await linkUsers(otherCoach, student);

  const responses = await Promise.all([
    otherCoach.http.put(`/coach/students/${studentId}/tasks/${taskId}`).send(buildTaskFields()),
    otherCoach.http.delete(`/coach/students/${studentId}/tasks/${taskId}`),
    otherCoach.http.post('/coach/tasks').send({ ...buildTaskFields(), recipients: [{ studentId, taskId }] }),
  ]);

  expect(responses.map(({ status }) => status)).toEqual([403, 403, 403]);
});

test("a bulk withdrawal removes the coach's task, and skips the student's own and an unlinked student's", async () => {
  const { coach, student } = await signInLinkedPair(api);
  const formerStudent = await signInStudent(api);
  const linkId = await linkUsers(coach, formerStudent);
  const assignment = buildAssignment([student, formerStudent]);
  const ownTask = buildRecord('tasks');
  await student.sync({ tasks: [ownTask] });
  await coach.http.post('/coach/tasks').send(assignment);
  await formerStudent.http.delete(`/links/${linkId}`);
  const recipients = [...assignment.recipients, { studentId: student.accountId, taskId: ownTask.id }];

  await coach.http.post('/coach/task-withdrawals').send({ recipients }).expect(204);

  expect(await pullLiveRecords(student, 'tasks')).toMatchObject([{ id: ownTask.id }]);
  expect(await pullLiveRecords(formerStudent, 'tasks')).toHaveLength(1);
});
