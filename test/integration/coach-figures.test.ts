import { array, constantFrom, integer, record, sample } from 'fast-check';

import { shiftDate } from '@/lib/local-date';
import { getCurrentStreak } from '@/lib/streak';
import { getLinkedStudentDetail } from '@/services/api/generated/sdk.gen';
import type { KeyedTotals } from '@/services/api/generated/types.gen';
import {
  selectStudyHistory,
  selectTotalsBySubjectId,
  selectTotalsByTopicId,
} from '@/services/storage/totals-selectors';

import { linkAccounts } from '../support/link-fixtures';
import { buildRecord, TEST_SUBJECT } from '../support/record-builders';
import { connectDevice, createServerAccount } from '../support/server-accounts';
import { startTestServer, type TestServer } from '../support/test-server';
import { TEST_DATE } from '../support/test-time';

const topic = buildRecord('topics');
const dateArbitrary = integer({ min: -4, max: 0 }).map((dayCount) => shiftDate(TEST_DATE, dayCount));
const deletedAt = constantFrom(null, null, null, topic.createdAt);
const topicId = constantFrom(null, topic.id);

const recordsArbitrary = record({
  focusSessions: array(
    record({ localDate: dateArbitrary, topicId, deletedAt, workSeconds: integer({ min: 1, max: 5400 }) }).map(
      (fields) => buildRecord('focusSessions', fields),
    ),
    { minLength: 15 },
  ),
  questionEntries: array(
    record({
      date: dateArbitrary,
      topicId,
      deletedAt,
      solved: integer({ min: 10, max: 40 }),
      correct: integer({ min: 0, max: 7 }),
      blankCount: integer({ min: 0, max: 3 }),
    }).map((fields) => buildRecord('questionEntries', fields)),
    { minLength: 10 },
  ),
  mockExams: array(record({ date: dateArbitrary, deletedAt }).map((fields) => buildRecord('mockExams', fields))),
});

let server: TestServer;

function toTotalsMap(keyedTotals: KeyedTotals[]) {
  return new Map(keyedTotals.map(({ key, ...totals }) => [key, totals]));
}

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.stopServer());

test.each(sample(recordsArbitrary, { seed: 8, numRuns: 12 }))(
  "a coach's totals and streak equal the student's for random history %#",
  async (records) => {
    const student = await createServerAccount(server, {
      records: { subjects: [TEST_SUBJECT], topics: [topic], ...records },
    });
    const coach = await createServerAccount(server, { profile: { role: 'coach' } });
    await linkAccounts(coach, student);

    const { data: detail } = await getLinkedStudentDetail({
      client: coach.client,
      path: { studentId: student.accountId },
    });

    const state = (await connectDevice(server, student)).store.getState();
    const history = selectStudyHistory(state);
    expect(toTotalsMap(detail.totalsByDate)).toEqual(new Map(history.totalsByDate));
    expect(toTotalsMap(detail.totalsBySubject)).toEqual(selectTotalsBySubjectId(state));
    expect(toTotalsMap(detail.totalsByTopic)).toEqual(selectTotalsByTopicId(state));
    expect(detail.streak).toBe(getCurrentStreak(history, TEST_DATE));
  },
);
