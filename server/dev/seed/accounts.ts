import { max } from 'date-fns';

import type { Transaction } from '../../src/db/database.js';
import { findOrCreateAccount, getAccount, updateAccount } from '../../src/features/account/store.js';
import type { RecordChanges, RecordOf } from '../../src/features/records/schemas.js';
import { assertNoRejection, writeClientRecords } from '../../src/features/records/write-path.js';
import { listGoalRevisions } from '../../src/features/stats/goals.js';
import { getLocalDate, shiftDate } from '../../src/lib/dates.js';
import { TEST_COACH_EMAIL } from '../test-logins.js';
import { buildCatalog } from './catalog.js';
import { buildMockExams } from './mock-exams.js';
import { buildRecordBase, getLocalInstant, type SeedScope } from './seed-values.js';
import type { SeedStudent } from './students.js';
import { buildStudyHistory } from './study-history.js';

export const COACH_NAME = 'Murat Aydın';

const EXAM_MONTH_DAYS: Partial<Record<SeedStudent['examTrack'], string>> = { YKS: '06-19', LGS: '06-13' };

type Profile = RecordOf<'profiles'>;

export async function writeSeedRecords(
  transaction: Transaction,
  scope: SeedScope,
  changes: RecordChanges,
): Promise<void> {
  assertNoRejection(await writeClientRecords(transaction, scope.accountId, changes, scope.now));
}

/** The first goal revision marks the start of the history, so a later run extends it instead of moving it. */
async function createScope(transaction: Transaction, email: string, dayCount: number, now: Date): Promise<SeedScope> {
  const accountId = await findOrCreateAccount(transaction, email, now);
  const { timezone } = await getAccount(transaction, accountId);
  const today = getLocalDate(now, timezone);
  const latestStartDate = shiftDate(today, 1 - dayCount);
  const firstGoal = (await listGoalRevisions(transaction, accountId)).find(
    (goal) => goal.effectiveDate < latestStartDate,
  );
  return { accountId, email, timezone, startDate: firstGoal?.effectiveDate ?? latestStartDate, today, now };
}

function getNextExamDate(examTrack: Profile['examTrack'], today: string): string | null {
  const monthDay = EXAM_MONTH_DAYS[examTrack];
  if (monthDay === undefined) {
    return null;
  }
  const year = Number(today.slice(0, 4));
  return `${today.slice(5) < monthDay ? year : year + 1}-${monthDay}`;
}

function buildProfile(
  scope: SeedScope,
  fields: Pick<Profile, 'displayName' | 'role' | 'examTrack' | 'examField'>,
): Profile {
  return {
    ...buildRecordBase('profile', getLocalInstant(scope, scope.startDate, 0).toISOString(), scope.today),
    ...fields,
    id: scope.accountId,
    examDate: getNextExamDate(fields.examTrack, scope.today),
    workMin: 25,
    breakMin: 5,
    longBreakMin: 15,
    blocksPerLongBreak: 4,
    autoStartBreak: false,
    autoStartWork: false,
    theme: 'playful',
    language: 'en',
    reminderTime: null,
  };
}

export async function seedStudent(transaction: Transaction, student: SeedStudent, now: Date): Promise<SeedScope> {
  const { email, displayName, examTrack, examField, dailyMinutesGoal, dailyQuestionsGoal } = student;
  const scope = await createScope(transaction, email, student.historyDayCount, now);
  const profile = buildProfile(scope, { displayName, role: 'student', examTrack, examField });
  const goal = { effectiveDate: scope.startDate, dailyMinutesGoal, dailyQuestionsGoal };
  const catalog = buildCatalog(student, scope);
  const history = buildStudyHistory(student, scope, catalog);
  await writeSeedRecords(transaction, scope, {
    profiles: [profile],
    goalRevisions: [{ ...buildRecordBase('goal', profile.createdAt), ...goal }],
    ...catalog,
    ...history,
    mockExams: buildMockExams(student, scope),
  });
  const { lastSyncedAt } = await getAccount(transaction, scope.accountId);
  const sessionEnds = history.focusSessions.map((session) => session.endedAt);
  await updateAccount(transaction, scope.accountId, { lastSyncedAt: max([lastSyncedAt ?? 0, ...sessionEnds]) });
  return scope;
}

export async function seedCoach(transaction: Transaction, now: Date): Promise<SeedScope> {
  const scope = await createScope(transaction, TEST_COACH_EMAIL, 90, now);
  const profile = buildProfile(scope, {
    displayName: COACH_NAME,
    role: 'coach',
    examTrack: 'General',
    examField: null,
  });
  await writeSeedRecords(transaction, scope, { profiles: [profile] });
  return scope;
}
