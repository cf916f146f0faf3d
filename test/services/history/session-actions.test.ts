import { en } from '@/i18n/en';
import type { FocusSession } from '@/lib/records';
import { getCurrentTranslator } from '@/services/account/appearance';
import { saveFocusSession } from '@/services/history/session-actions';
import { createSessionSchema, type SessionInput } from '@/services/history/session-schema';
import { createSubject } from '@/services/study/subject-actions';

import { buildRecord, TEST_SUBJECT } from '../../support/record-builders';
import { createTestServices, type TestServices } from '../../support/test-services';
import { getIsoTimestamp, getStoredEntries, getStoredSessions } from '../../support/timer-fixtures';

const SESSION = buildRecord('focusSessions', {
  startedAt: getIsoTimestamp('08:10:12'),
  endedAt: getIsoTimestamp('08:50:42'),
  workSeconds: 1530,
});

const ENTRY = buildRecord('questionEntries', { sessionId: SESSION.id, solved: 20, correct: 15 });

/** The form of `SESSION`, unchanged. */
const INPUT: SessionInput = {
  target: { subjectId: TEST_SUBJECT.id, topicId: null },
  date: '2027-01-08',
  endTime: '08:50',
  minutes: '25',
  counts: { solved: '20', correct: '15', blankCount: '0' },
  note: '',
};

function createHistoryServices(focusSessions = [SESSION], questionEntries = [ENTRY]) {
  return createTestServices({ records: { subjects: [TEST_SUBJECT], focusSessions, questionEntries } });
}

function createSchema(services: TestServices, session?: FocusSession) {
  return createSessionSchema(services, getCurrentTranslator(services).t, session);
}

function submitSession(services: TestServices, changes: Partial<SessionInput>) {
  saveFocusSession(services, SESSION.id, createSchema(services, SESSION).parse({ ...INPUT, ...changes }));
}

test('adding a note keeps the exact times and does not rewrite the questions', async () => {
  const services = await createHistoryServices();

  submitSession(services, { note: ' Chain rule ' });

  expect(getStoredSessions(services)).toEqual([
    { ...SESSION, note: 'Chain rule', updatedAt: getIsoTimestamp('10:00') },
  ]);
  expect(getStoredEntries(services)).toEqual([ENTRY]);
});

test('a new length keeps the end and moves the start', async () => {
  const services = await createHistoryServices();

  submitSession(services, { minutes: '60' });

  expect(getStoredSessions(services)).toMatchObject([
    { startedAt: getIsoTimestamp('07:50:42'), endedAt: SESSION.endedAt, workSeconds: 3600 },
  ]);
});

test('the questions follow a session to another date and subject', async () => {
  const services = await createHistoryServices();
  const subjectId = createSubject(services, 'Physics');

  submitSession(services, { date: '2027-01-05', target: { subjectId, topicId: null } });

  expect(getStoredEntries(services)).toMatchObject([{ id: ENTRY.id, date: '2027-01-05', subjectId, solved: 20 }]);
});

test('zero solved removes the entry', async () => {
  const services = await createHistoryServices();

  submitSession(services, { counts: { solved: '', correct: '', blankCount: '' } });

  expect(getStoredEntries(services)).toEqual([]);
});

test('a new session is manual and counts on the day it ended', async () => {
  const services = await createHistoryServices([], []);

  submitSession(services, { endTime: '00:30', minutes: '90' });

  expect(getStoredSessions(services)).toMatchObject([
    { source: 'manual', localDate: '2027-01-08', startedAt: getIsoTimestamp('23:00', '2027-01-07'), workSeconds: 5400 },
  ]);
});

test.each<{ changes: Partial<SessionInput>; expectedIssues: object[] }>([
  { changes: { minutes: '0' }, expectedIssues: [{ path: ['minutes'], message: 'Enter a number from 1 to 720.' }] },
  { changes: { minutes: '720' }, expectedIssues: [] },
  { changes: { minutes: '721' }, expectedIssues: [{ path: ['minutes'] }] },
  { changes: { minutes: '99999999999999' }, expectedIssues: [{ path: ['minutes'] }] },
  { changes: { minutes: '1,5' }, expectedIssues: [{ path: ['minutes'] }] },
  { changes: { endTime: '10:00' }, expectedIssues: [] },
  { changes: { endTime: '10:01' }, expectedIssues: [{ path: ['endTime'] }] },
  { changes: { date: '2027-01-09' }, expectedIssues: [{ path: ['endTime'] }] },
  { changes: { note: 'a'.repeat(201) }, expectedIssues: [{ path: ['note'] }] },
  { changes: { target: null }, expectedIssues: [{ path: ['target'] }] },
  { changes: { date: '2027-01-07', minutes: '60' }, expectedIssues: [] },
  { changes: { date: '2027-01-07', minutes: '61' }, expectedIssues: [{ message: en.history.form.dayFull }] },
])('at 10:00, after a day of 23 hours, $changes gives $expectedIssues', async ({ changes, expectedIssues }) => {
  const services = await createHistoryServices([
    buildRecord('focusSessions', { localDate: '2027-01-07', workSeconds: 12 * 3600 }),
    buildRecord('focusSessions', { localDate: '2027-01-07', workSeconds: 11 * 3600 }),
  ]);

  const { error } = createSchema(services).safeParse({ ...INPUT, ...changes });

  expect(error?.issues ?? []).toMatchObject(expectedIssues);
});
