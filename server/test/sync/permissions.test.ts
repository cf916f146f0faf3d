import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { runTransaction } from '../../src/db/database.js';
import { writeServerRecords } from '../../src/features/records/write-path.js';
import { AFTER_CREATION, buildRecord, CREATED_AT } from '../support/records.js';
import { startTestApi } from '../support/test-api.js';

const api = await startTestApi();

async function signInWithCoachTask() {
  const user = await api.signIn();
  const task = buildRecord('tasks', { coachName: 'Murat' });
  await runTransaction(api.database, (transaction) =>
    writeServerRecords(transaction, user.accountId, { tasks: [task] }),
  );
  return { user, task };
}

test('a later profile write changes everything but the role, and is returned', async () => {
  const user = await api.signIn();
  const profile = buildRecord('profiles', { id: user.accountId, role: 'student' });
  const editedProfile = { ...profile, displayName: 'Elif', updatedAt: AFTER_CREATION };
  const { cursor } = await user.sync({ profiles: [profile] });

  const { changes } = await user.sync({ profiles: [{ ...editedProfile, role: 'coach' }] }, cursor);

  expect(changes).toEqual({ profiles: [editedProfile] });
});

test.each([
  ['another id', { id: randomUUID() }],
  ['a deletedAt', { deletedAt: CREATED_AT }],
])('a profile with %s is forbidden', async (_description, fields) => {
  const user = await api.signIn();

  const { rejected } = await user.sync({ profiles: [buildRecord('profiles', { id: user.accountId, ...fields })] });

  expect(rejected).toMatchObject([{ code: 'forbidden' }]);
});

test("a student's task that names a coach is stored as the student's own", async () => {
  const user = await api.signIn();
  const task = buildRecord('tasks', { createdBy: randomUUID(), coachName: 'Murat' });

  const { changes } = await user.sync({ tasks: [task] });

  expect(changes).toEqual({ tasks: [{ ...task, createdBy: user.accountId, coachName: null }] });
});

test.each([{ title: 'Az soru çöz' }, { deletedAt: AFTER_CREATION }])(
  "a student's change %j to a coach's task is forbidden",
  async (fields) => {
    const { user, task } = await signInWithCoachTask();

    const result = await user.sync({
      tasks: [{ ...task, ...fields, createdBy: user.accountId, updatedAt: AFTER_CREATION }],
    });

    expect(result).toMatchObject({ rejected: [{ id: task.id, code: 'forbidden' }], changes: { tasks: [task] } });
  },
);

test("a student cannot delete a coach's task through the REST route", async () => {
  const { user, task } = await signInWithCoachTask();

  const response = await user.http.delete(`/tasks/${task.id}`);

  expect(response.status).toBe(403);
});

test("uploading a coach's task unchanged is not rejected", async () => {
  const { user, task } = await signInWithCoachTask();

  const { rejected } = await user.sync({ tasks: [task] });

  expect(rejected).toEqual([]);
});

test("a student can complete a coach's task", async () => {
  const { user, task } = await signInWithCoachTask();
  const completion = buildRecord('taskCompletions', { id: task.id });

  await user.sync({ taskCompletions: [completion] });

  expect((await user.sync()).changes).toEqual({ tasks: [task], taskCompletions: [completion] });
});
