import { expect, test, vi } from 'vitest';

import type { StudentOverview } from '../../src/features/coach/student-schemas.js';
import type { RecordOf } from '../../src/features/records/schemas.js';
import { shiftDate } from '../../src/lib/dates.js';
import { buildSyncRequest } from '../support/api-client.js';
import { assignOneTask, linkUsers, signInLinkedPair, signInStudent } from '../support/coaching.js';
import { AFTER_CREATION, buildRecord, CREATED_AT, TODAY } from '../support/records.js';
import { startTestApi, type TestUser } from '../support/test-api.js';

const api = await startTestApi();
const YESTERDAY = '2027-01-07';
const subject = buildRecord('subjects');

function buildSession(fields: Partial<RecordOf<'focusSessions'>>) {
  return buildRecord('focusSessions', { subjectId: subject.id, startedAt: '2026-01-01T00:00:00.000Z', ...fields });
}

async function getOverview(coach: TestUser): Promise<StudentOverview> {
  const response: { body: { students: [StudentOverview] } } = await coach.http.get('/coach/dashboard').expect(200);
  return response.body.students[0];
}

async function countDashboardQueries(coach: TestUser): Promise<number> {
  const querySpy = vi.spyOn(api.database.$client, 'query');
  await coach.http.get('/coach/dashboard').expect(200);
  const queryCount = querySpy.mock.calls.length;
  querySpy.mockRestore();
  return queryCount;
}

test('a student without study has 14 empty days', async () => {
  const { coach, student, linkId } = await signInLinkedPair(api);

  expect(await getOverview(coach)).toEqual({
    id: student.accountId,
    linkId,
    displayName: 'Ayşe',
    examTrack: 'YKS',
    examField: 'SAY',
    examDate: '2027-06-19',
    linkedAt: expect.stringContaining(TODAY),
    lastSyncedAt: expect.stringContaining(TODAY),
    today: TODAY,
    recentDays: Array.from({ length: 14 }, (_, index) => ({
      date: shiftDate('2026-12-26', index),
      workSeconds: 0,
      solved: 0,
      goalMet: false,
    })),
    streak: 0,
    lastSessionEndedAt: null,
    overdueTaskCount: 0,
  });
});

test('blocks ending at 23:15, 23:45 and 00:15 give 50 minutes and 25 minutes', async () => {
  const { coach, student } = await signInLinkedPair(api);
  const focusSessions = [
    buildSession({ endedAt: '2027-01-07T20:15:00.000Z', localDate: YESTERDAY }),
    buildSession({ endedAt: '2027-01-07T20:45:00.000Z', localDate: YESTERDAY }),
    buildSession({ endedAt: '2027-01-07T21:15:00.000Z', localDate: TODAY }),
  ];
  await student.sync({ subjects: [subject], focusSessions });

  const { recentDays } = await getOverview(coach);

  expect(recentDays.slice(-2)).toMatchObject([
    { date: YESTERDAY, workSeconds: 3000 },
    { date: TODAY, workSeconds: 1500 },
  ]);
});

test('seconds are not rounded, so that a week can be summed exactly', async () => {
  const { coach, student } = await signInLinkedPair(api);
  await student.sync({ subjects: [subject], focusSessions: [buildSession({ workSeconds: 90 })] });

  expect((await getOverview(coach)).recentDays.at(-1)?.workSeconds).toBe(90);
});

test('a streak of 10 survives raising the goal to 120 on day 11', async () => {
  const { coach, student } = await signInLinkedPair(api);
  const dates = Array.from({ length: 10 }, (_, index) => shiftDate(YESTERDAY, -index));
  await student.sync({
    subjects: [subject],
    goalRevisions: [buildRecord('goalRevisions', { effectiveDate: '2026-12-29' })],
    focusSessions: dates.map((localDate) => buildSession({ localDate, workSeconds: 3600 })),
    questionEntries: dates.map((date) => buildRecord('questionEntries', { subjectId: subject.id, date })),
  });

  await student.sync({ goalRevisions: [buildRecord('goalRevisions', { dailyMinutesGoal: 120 })] });

  expect((await getOverview(coach)).streak).toBe(10);
});

test.each([
  ['deleted', { deletedAt: CREATED_AT }],
  ['dated next year by a wrong clock', { endedAt: '2028-01-08T08:00:00.000Z', localDate: '2028-01-08' }],
])('the last session is found beyond 14 days, ignoring one that is %s', async (_description, fields) => {
  const { coach, student } = await signInLinkedPair(api);
  const endedAt = '2026-11-01T10:00:00.120Z';
  await student.sync({
    subjects: [subject],
    focusSessions: [buildSession({ endedAt, localDate: '2026-11-01' }), buildSession(fields)],
  });

  expect((await getOverview(coach)).lastSessionEndedAt).toBe(endedAt);
});

test.each([
  ['23:59', '2027-01-10T20:59:00.000Z', 'open', 0],
  ['00:00', '2027-01-10T21:00:00.000Z', 'overdue', 1],
])(
  'at %s in Istanbul, a coach in New York sees a task due 10 January',
  async (_time, timestamp, status, overdueTaskCount) => {
    const { coach, student } = await signInLinkedPair(api);
    await coach.http
      .post('/sync')
      .send({ ...buildSyncRequest(), timezone: 'America/New_York' })
      .expect(200);
    await assignOneTask(coach, student, { dueDate: '2027-01-10' });
    api.clock.setTime(new Date(timestamp));

    expect((await coach.http.get('/coach/tasks')).body.tasks).toMatchObject([{ status }]);
    expect(await getOverview(coach)).toMatchObject({ overdueTaskCount });
  },
);

const overdueTask = buildRecord('tasks', { dueDate: YESTERDAY });
const editedTask = { ...overdueTask, updatedAt: AFTER_CREATION };
const completion = buildRecord('taskCompletions', { id: overdueTask.id });

test.each([
  ['left open', {}, 1],
  ['completed', { taskCompletions: [completion] }, 0],
  ['deleted', { tasks: [{ ...editedTask, deletedAt: AFTER_CREATION }] }, 0],
  ['moved to today', { tasks: [{ ...editedTask, dueDate: TODAY }] }, 0],
  ['left without a due date', { tasks: [{ ...editedTask, dueDate: null }] }, 0],
])("the count after a student's own overdue task is %s", async (_description, changes, expectedCount) => {
  const { coach, student } = await signInLinkedPair(api);
  await student.sync({ tasks: [overdueTask] });

  await student.sync(changes);

  expect((await getOverview(coach)).overdueTaskCount).toBe(expectedCount);
});

test.each([{ doneAt: null }, { deletedAt: AFTER_CREATION }])(
  'a completion undone with %o makes the task overdue again',
  async (fields) => {
    const { coach, student } = await signInLinkedPair(api);
    await student.sync({ tasks: [overdueTask], taskCompletions: [completion] });

    await student.sync({ taskCompletions: [{ ...completion, ...fields, updatedAt: AFTER_CREATION }] });

    expect((await getOverview(coach)).overdueTaskCount).toBe(1);
  },
);

test("today follows the student's time zone", async () => {
  const { coach, student } = await signInLinkedPair(api);
  await student.http
    .post('/sync')
    .send({ ...buildSyncRequest(), timezone: 'Pacific/Honolulu' })
    .expect(200);

  expect((await getOverview(coach)).today).toBe(YESTERDAY);
});

test('the number of queries does not depend on the number of students', async () => {
  const { coach } = await signInLinkedPair(api);
  const singleStudentQueryCount = await countDashboardQueries(coach);

  await Promise.all(Array.from({ length: 9 }, async () => linkUsers(coach, await signInStudent(api))));

  expect([singleStudentQueryCount, await countDashboardQueries(coach)]).toEqual([3, 3]);
});
