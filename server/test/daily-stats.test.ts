import fc from 'fast-check';
import { expect, test } from 'vitest';

import { shiftDate } from '../src/lib/dates.js';
import { buildSyncRequest, type ApiClient } from './support/api-client.js';
import { AFTER_CREATION, buildRecord, CREATED_AT, TODAY } from './support/records.js';
import { startTestApi } from './support/test-api.js';

const api = await startTestApi();

const subject = buildRecord('subjects');
const goal = buildRecord('goalRevisions', {
  effectiveDate: '2027-01-01',
  dailyMinutesGoal: 50,
  dailyQuestionsGoal: 20,
});

/** Returns an account that studied 60 minutes and 20 questions on each of the days `dayOffsets` from today. */
async function signInWithStudyDays(dayOffsets: number[]) {
  const user = await api.signIn();
  const dates = dayOffsets.map((offset) => shiftDate(TODAY, offset));
  const subjectId = subject.id;
  const focusSessions = dates.map((localDate) =>
    buildRecord('focusSessions', { subjectId, localDate, workSeconds: 3600 }),
  );
  const questionEntries = dates.map((date) => buildRecord('questionEntries', { subjectId, date, solved: 20 }));
  await user.sync({ goalRevisions: [goal], subjects: [subject], focusSessions, questionEntries });
  return { user, questionEntries };
}

async function getReport(client: ApiClient): Promise<unknown> {
  return (await client.http.get('/daily-stats').query({ from: '2026-12-01', to: '2027-01-31' }).expect(200)).body;
}

test('two sessions of 90 seconds make 3 minutes', async () => {
  const { user } = await signInWithStudyDays([]);
  const fields = { subjectId: subject.id, workSeconds: 90 };

  await user.sync({
    focusSessions: [
      buildRecord('focusSessions', fields),
      buildRecord('focusSessions', { ...fields, state: 'abandoned' }),
    ],
  });

  expect(await getReport(user)).toMatchObject({ days: [{ date: TODAY, minutes: 3, goalMet: false }] });
});

test("a day's total includes a mock exam's questions once", async () => {
  const { user } = await signInWithStudyDays([0]);

  await user.sync({ mockExams: [buildRecord('mockExams')] });

  expect(await getReport(user)).toMatchObject({ days: [{ minutes: 60, questions: 20 + 60, correct: 15 + 40 }] });
});

test.each([
  { dayOffsets: [], streak: 0, bestStreak: 0 },
  { dayOffsets: [-2, -1, 0], streak: 3, bestStreak: 3 },
  { dayOffsets: [-3, -2, -1], streak: 3, bestStreak: 3 },
  { dayOffsets: [-4, -3, -2], streak: 0, bestStreak: 3 },
  { dayOffsets: [-4, -3, -2, 0], streak: 1, bestStreak: 3 },
  { dayOffsets: [-1, 0, 1, 2], streak: 2, bestStreak: 2 },
])('goal days $dayOffsets give the streak $streak', async ({ dayOffsets, ...expectedStreaks }) => {
  const { user } = await signInWithStudyDays(dayOffsets);

  expect(await getReport(user)).toMatchObject(expectedStreaks);
});

test('raising the goal on day 11 keeps the streak of 10 days', async () => {
  const { user } = await signInWithStudyDays([-10, -9, -8, -7, -6, -5, -4, -3, -2, -1, 0]);

  await user.sync({ goalRevisions: [buildRecord('goalRevisions', { effectiveDate: TODAY, dailyMinutesGoal: 120 })] });

  expect(await getReport(user)).toMatchObject({ streak: 10 });
});

test('a questions goal of 0 is ignored', async () => {
  const { user } = await signInWithStudyDays([]);

  await user.sync({
    goalRevisions: [buildRecord('goalRevisions', { dailyQuestionsGoal: 0 })],
    focusSessions: [buildRecord('focusSessions', { subjectId: subject.id, workSeconds: 3000 })],
  });

  expect(await getReport(user)).toMatchObject({ streak: 1 });
});

test('deleting a subject changes neither the totals nor the streak', async () => {
  const { user } = await signInWithStudyDays([-5, -4, -3, -2, -1, 0]);

  await user.http.delete(`/subjects/${subject.id}`).expect(204);

  expect(await getReport(user)).toMatchObject({ streak: 6, days: Array(6).fill({ minutes: 60, questions: 20 }) });
});

test.each([{ deletedAt: AFTER_CREATION }, { date: TODAY }, { solved: 19 }])(
  'the change %j to a past entry splits the streak',
  async (fields) => {
    const { user, questionEntries } = await signInWithStudyDays([-3, -2, -1, 0]);

    await user.sync({ questionEntries: [{ ...questionEntries[1], ...fields, updatedAt: AFTER_CREATION }] });

    expect(await getReport(user)).toMatchObject({ streak: 2 });
  },
);

test.each([
  ['Europe/Istanbul', { today: '2027-01-09', streak: 0 }],
  ['America/New_York', { today: '2027-01-08', streak: 1 }],
])('at 21:30 UTC, a student in %s who last studied on 7 January has %j', async (timezone, expectedReport) => {
  const { user } = await signInWithStudyDays([-1]);
  await user.http.post('/sync').send({ ...buildSyncRequest(), timezone });

  api.clock.setTime(new Date('2027-01-08T21:30:00Z'));

  expect(await getReport(user)).toMatchObject(expectedReport);
});

test.each([{ from: TODAY }, { from: TODAY, to: '2027-01-07' }, { from: '2020-01-01', to: TODAY }])(
  'the range %j is refused',
  async (query) => {
    const user = await api.signIn();

    expect((await user.http.get('/daily-stats').query(query)).status).toBe(400);
  },
);

const dateArbitrary = fc.integer({ min: -4, max: 1 }).map((offset) => shiftDate(TODAY, offset));

/** Returns writes to a few records of one collection, so that many of them are edits and deletions. */
function createWriteArbitrary(
  collection: 'focusSessions' | 'questionEntries' | 'mockExams' | 'goalRevisions',
  fields: object,
) {
  const records = Array.from({ length: 6 }, () => ({ ...buildRecord(collection), subjectId: subject.id }));
  return fc
    .tuple(
      fc.constantFrom(...records),
      fc.record({ ...fields, deletedAt: fc.constantFrom(null, null, null, CREATED_AT) }),
    )
    .map(([record, changedFields]) => ({ collection, record: { ...record, ...changedFields } }));
}

const writeArbitrary = fc.oneof(
  createWriteArbitrary('focusSessions', { localDate: dateArbitrary, workSeconds: fc.constantFrom(1530, 3000, 4000) }),
  createWriteArbitrary('questionEntries', { date: dateArbitrary, solved: fc.constantFrom(16, 20, 30) }),
  createWriteArbitrary('mockExams', { date: dateArbitrary }),
  createWriteArbitrary('goalRevisions', {
    effectiveDate: dateArbitrary,
    dailyMinutesGoal: fc.constantFrom(10, 51),
    dailyQuestionsGoal: fc.constantFrom(0, 0, 20),
  }),
);

async function pushOneByOne(client: ApiClient, writes: { collection: string; record: object }[]): Promise<void> {
  for (const [index, { collection, record }] of writes.entries()) {
    await client.sync({ [collection]: [{ ...record, updatedAt: new Date(Date.parse(CREATED_AT) + index) }] });
  }
}

test('the cache after any sequence of writes equals the cache built from the final records', async () => {
  const property = fc.asyncProperty(fc.array(writeArbitrary, { minLength: 30, maxLength: 40 }), async (writes) => {
    const { user } = await signInWithStudyDays([]);
    const referenceUser = await api.signIn();

    await pushOneByOne(user, writes);
    await referenceUser.sync((await user.sync()).changes);

    expect(await getReport(user)).toEqual(await getReport(referenceUser));
  });

  await fc.assert(property, { seed: 1, numRuns: 15 });
});
