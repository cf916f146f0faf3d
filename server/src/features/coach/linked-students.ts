import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';

import type { QueryExecutor, Transaction } from '../../db/database.js';
import { accounts, coachLinks, profiles } from '../../db/schema/index.js';
import { ApiError } from '../../http/errors.js';
import { getLocalDate } from '../../lib/dates.js';
import { lockAccounts } from '../account/store.js';
import { isActiveLink } from '../links/store.js';
import type { StudentOverview } from './student-schemas.js';

export type LinkedStudent = Pick<
  StudentOverview,
  'id' | 'linkId' | 'displayName' | 'examTrack' | 'examField' | 'examDate' | 'today'
> & {
  linkedAt: Date;
  lastSyncedAt: Date | null;
  timezone: string;
};

/** The access check of every coach route: returns the actively linked students, or those of them in `studentIds`. */
export async function listLinkedStudents(
  executor: QueryExecutor,
  coachId: string,
  now: Date,
  studentIds?: string[],
): Promise<LinkedStudent[]> {
  const { displayName, examTrack, examField, examDate } = profiles;
  const { id, timezone, lastSyncedAt } = accounts;
  const rows = await executor
    .select({
      id,
      linkId: coachLinks.id,
      linkedAt: coachLinks.createdAt,
      displayName,
      examTrack,
      examField,
      examDate,
      timezone,
      lastSyncedAt,
    })
    .from(coachLinks)
    .innerJoin(accounts, eq(id, coachLinks.studentId))
    .innerJoin(profiles, eq(profiles.ownerId, id))
    .where(and(eq(coachLinks.coachId, coachId), isActiveLink, studentIds && inArray(id, studentIds)))
    .orderBy(coachLinks.createdAt, id);

  // A zone conversion is slow, and most students share one zone.
  const datesByTimezone: Record<string, string> = {};
  return rows.map((row) => ({ ...row, today: (datesByTimezone[row.timezone] ??= getLocalDate(now, row.timezone)) }));
}

/** Throws the same `not_found` for an unknown student, an unlinked one and another coach's. */
export async function getLinkedStudent(
  executor: QueryExecutor,
  coachId: string,
  studentId: string,
  now: Date,
): Promise<LinkedStudent> {
  const [student] = await listLinkedStudents(executor, coachId, now, [studentId]);
  if (!student) {
    throw new ApiError('not_found', `The account has no active link to student ${studentId}`);
  }
  return student;
}

/** Returns the students, who stay linked until `transaction` ends. Throws `not_found` unless all are linked. */
export async function lockLinkedStudents(
  transaction: Transaction,
  coachId: string,
  studentIds: string[],
  now: Date,
): Promise<LinkedStudent[]> {
  async function getStudents(): Promise<LinkedStudent[]> {
    const students = await listLinkedStudents(transaction, coachId, now, studentIds);
    if (students.length < studentIds.length) {
      throw new ApiError('not_found', `Only ${students.length} of ${studentIds.length} students have an active link`);
    }
    return students;
  }
  // Checked before the locks too, so that a request never blocks an account that it has no access to.
  await getStudents();
  await lockAccounts(transaction, studentIds);
  return getStudents();
}

/** Returns the FROM clause `student(id, name, today)`. Arrays, unlike JSON, tell the planner the number of rows. */
export function buildStudentSource(students: LinkedStudent[]): SQL {
  return sql`unnest(
    ${sql.param(students.map((student) => student.id))}::uuid[],
    ${sql.param(students.map((student) => student.displayName))}::text[],
    ${sql.param(students.map((student) => student.today))}::date[]
  ) as student(id, name, today)`;
}
