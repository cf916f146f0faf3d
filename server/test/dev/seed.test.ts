import { subHours } from 'date-fns';
import { beforeEach, expect, test } from 'vitest';

import { seedDatabase } from '../../dev/seed/index.js';
import { TEST_COACH_EMAIL, TEST_STUDENT_EMAIL } from '../../dev/test-logins.js';
import { accounts } from '../../src/db/schema/index.js';
import type { CoachDashboard, StudentDay } from '../../src/features/coach/student-schemas.js';
import { selectRecords } from '../../src/features/records/store.js';
import { NOW, TODAY } from '../support/records.js';
import { startTestApi } from '../support/test-api.js';

const api = await startTestApi();
const TEN_DAYS_LATER = '2027-01-18T09:00:00.000Z';

async function seedAt(timestamp: string) {
  api.clock.setTime(new Date(timestamp));
  await seedDatabase(api.context);
}

function sumSeconds(days: StudentDay[]) {
  return days.reduce((sum, day) => sum + day.workSeconds, 0);
}

beforeEach(async () => {
  await api.database.delete(accounts);
});

test('the test student has a 12-day streak and an open goal today', async () => {
  await seedAt(NOW);
  const student = await api.signIn(TEST_STUDENT_EMAIL);

  const { body } = await student.http.get('/daily-stats').query({ from: TODAY, to: TODAY });

  expect(body).toMatchObject({ streak: 12, bestStreak: 18, days: [{ minutes: 125, goalMet: false }] });
});

test('a later run extends the streak', async () => {
  await seedAt(NOW);
  await seedAt(TEN_DAYS_LATER);
  const student = await api.signIn(TEST_STUDENT_EMAIL);

  const { body } = await student.http.get('/daily-stats').query({ from: TODAY, to: TODAY });

  expect(body.streak).toBe(22);
});

test('a second run writes no record', async () => {
  const selectVersions = () =>
    api.database.select({ version: accounts.syncVersion }).from(accounts).orderBy(accounts.id);
  await seedAt(NOW);
  const expectedVersions = await selectVersions();

  await seedAt(NOW);

  expect(await selectVersions()).toEqual(expectedVersions);
});

test('a later run keeps an edit made in the app', async () => {
  await seedAt(NOW);
  const student = await api.signIn(TEST_STUDENT_EMAIL);
  const { body: profile } = await student.http.get('/profile');
  await student.sync({ profiles: [{ ...profile, displayName: 'Ada', updatedAt: NOW }] });

  await seedAt(TEN_DAYS_LATER);

  expect((await student.http.get('/profile')).body.displayName).toBe('Ada');
});

test('no session ends in the future just after midnight', async () => {
  const timestamp = '2027-01-07T21:40:00.000Z';
  await seedAt(timestamp);
  const student = await api.signIn(TEST_STUDENT_EMAIL);

  const sessions = await selectRecords(api.database, 'focusSessions', student.accountId);

  expect(sessions.filter((session) => session.localDate === TODAY)).toHaveLength(2);
  expect(sessions.filter((session) => session.endedAt > timestamp)).toEqual([]);
});

test.each([NOW, TEN_DAYS_LATER])('the test coach has a student for each attention reason at %s', async (timestamp) => {
  await seedAt(NOW);
  await seedAt(timestamp);
  const coach = await api.signIn(TEST_COACH_EMAIL);

  const { students }: CoachDashboard = (await coach.http.get('/coach/dashboard')).body;

  const inactivityStart = subHours(timestamp, 72).toISOString();
  const inactiveStudents = students.filter((student) => String(student.lastSessionEndedAt) < inactivityStart);
  const decliningStudents = students
    .filter((student) => !inactiveStudents.includes(student))
    .filter(({ recentDays }) => sumSeconds(recentDays.slice(7)) < sumSeconds(recentDays.slice(0, 7)) / 2);
  expect(students).toHaveLength(12);
  expect(inactiveStudents).toMatchObject([{ displayName: 'Can Demir' }]);
  expect(decliningStudents).toMatchObject([{ displayName: 'Burak Çelik' }]);
  expect(students.filter((student) => student.overdueTaskCount >= 2)).toMatchObject([{ displayName: 'Zeynep Kaya' }]);
});

test('a later run does not restore a removed link', async () => {
  await seedAt(NOW);
  const student = await api.signIn(TEST_STUDENT_EMAIL);
  const { body } = await student.http.get('/links');
  await student.http.delete(`/links/${String(body.links[0].id)}`).expect(204);

  await seedAt(TEN_DAYS_LATER);

  const tasks = await selectRecords(api.database, 'tasks', student.accountId);
  expect((await student.http.get('/links')).body.links).toEqual([]);
  expect(tasks.filter((task) => task.coachName !== null)).toEqual([]);
});
