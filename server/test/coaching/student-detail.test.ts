import { expect, test } from 'vitest';

import { linkUsers, signInCoach } from '../support/coaching.js';
import { signInWithRecords } from '../support/populated-account.js';
import { AFTER_CREATION, buildRecord, TODAY } from '../support/records.js';
import { startTestApi } from '../support/test-api.js';

const api = await startTestApi();
const DELETION = { updatedAt: AFTER_CREATION, deletedAt: AFTER_CREATION };
const TOPIC_TOTALS = { workSeconds: 1500, sessionCount: 1, solved: 20, correct: 15, blankCount: 1 };
const EXAM_TOTALS = { workSeconds: 0, sessionCount: 0, solved: 60, correct: 40, blankCount: 7 };

async function linkStudentWithRecords() {
  const { user: student, records } = await signInWithRecords(api);
  const coach = await signInCoach(api);
  await linkUsers(coach, student);
  return { coach, student, records, path: `/coach/students/${student.accountId}` };
}

test('a mock exam counts toward its date, and toward no subject or topic', async () => {
  const { coach, records, path } = await linkStudentWithRecords();

  expect((await coach.http.get(path)).body).toMatchObject({
    mockExams: records.mockExams,
    totalsByDate: [{ key: TODAY, workSeconds: 1500, sessionCount: 1, solved: 80, correct: 55, blankCount: 8 }],
    totalsBySubject: [{ key: records.subjects[0].id, ...TOPIC_TOTALS }],
    totalsByTopic: [{ key: records.topics[0].id, ...TOPIC_TOTALS }],
  });
});

test('a deleted subject keeps its name and its totals', async () => {
  const { coach, student, records, path } = await linkStudentWithRecords();
  const subjects = [{ ...records.subjects[0], ...DELETION }];
  await student.sync({ subjects });

  expect((await coach.http.get(path)).body).toMatchObject({
    subjects,
    topics: records.topics,
    totalsBySubject: [TOPIC_TOTALS],
  });
});

test('deleted sessions, entries and mock exams are left out', async () => {
  const { coach, student, records, path } = await linkStudentWithRecords();
  await student.sync({
    focusSessions: [{ ...records.focusSessions[0], ...DELETION }],
    questionEntries: [{ ...records.questionEntries[0], ...DELETION }],
    mockExams: [{ ...records.mockExams[0], ...DELETION }],
  });

  expect((await coach.http.get(path)).body).toMatchObject({
    mockExams: [],
    totalsByDate: [],
    totalsBySubject: [],
    totalsByTopic: [],
  });
});

test('goal revisions come newest first', async () => {
  const { coach, student, path } = await linkStudentWithRecords();
  await student.sync({ goalRevisions: [buildRecord('goalRevisions', { effectiveDate: '2026-12-01' })] });

  expect((await coach.http.get(path)).body.goalRevisions).toMatchObject([
    { effectiveDate: TODAY },
    { effectiveDate: '2026-12-01' },
  ]);
});

test('activities are summed by date, subject and topic within the range', async () => {
  const { coach, student, records, path } = await linkStudentWithRecords();
  const { id: topicId, subjectId } = records.topics[0];
  await student.sync({ questionEntries: [buildRecord('questionEntries', { subjectId, date: '2027-01-03' })] });

  const { body } = await coach.http.get(`${path}/activities`).query({ from: '2027-01-04', to: TODAY });

  expect(body.activities).toEqual([
    { date: TODAY, subjectId, topicId, ...TOPIC_TOTALS },
    { date: TODAY, subjectId: null, topicId: null, ...EXAM_TOTALS },
  ]);
});

test('changing the subject of an entry moves its totals', async () => {
  const { coach, student, records, path } = await linkStudentWithRecords();
  const subject = buildRecord('subjects');
  const movedEntry = { ...records.questionEntries[0], subjectId: subject.id, topicId: null, updatedAt: AFTER_CREATION };
  await student.sync({ subjects: [subject], questionEntries: [movedEntry] });

  const { body } = await coach.http.get(path);

  expect(body.totalsBySubject).toContainEqual({ ...TOPIC_TOTALS, key: subject.id, workSeconds: 0, sessionCount: 0 });
  expect(body.totalsByTopic).toMatchObject([{ ...TOPIC_TOTALS, solved: 0, correct: 0, blankCount: 0 }]);
});
