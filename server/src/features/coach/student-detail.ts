import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { AppContext } from '../../context.js';
import type { QueryExecutor } from '../../db/database.js';
import { catalogTotals, dailyStats, goalRevisions, mockExams, subjects, topics } from '../../db/schema/index.js';
import { selectRecords } from '../records/store.js';
import type { DateRange } from '../stats/schemas.js';
import { getStudentOverview } from './dashboard.js';
import { getLinkedStudent } from './linked-students.js';
import type { KeyedTotals, LinkedStudentDetail, StudentActivity } from './student-schemas.js';

/** Returns a FROM clause with one row for each session, entry and mock exam section of the student. */
function buildActivitySource(studentId: string): SQL {
  const isCounted = sql`owner_id = ${studentId} and deleted_at is null`;
  return sql`(
    select local_date, subject_id, topic_id, work_seconds, 1, 0, 0, 0
    from focus_sessions where ${isCounted}
    union all
    select date, subject_id, topic_id, 0, 0, solved, correct, blank_count
    from question_entries where ${isCounted}
    union all
    select date, null, null, 0, 0, solved, correct, "blankCount"
    from mock_exams, jsonb_to_recordset(sections) as (solved integer, correct integer, "blankCount" integer)
    where ${isCounted}
  ) as activity(date, subject_id, topic_id, work_seconds, session_count, solved, correct, blank_count)`;
}

/** Returns the cached totals that match `where`, without those that deletions have emptied. */
async function selectCachedTotals(
  executor: QueryExecutor,
  keyColumn: PgColumn,
  studentId: string,
  where?: SQL,
): Promise<KeyedTotals[]> {
  const { rows } = await executor.execute<KeyedTotals>(sql`
    select
      ${keyColumn} as key, work_seconds::float8 as "workSeconds", session_count::float8 as "sessionCount",
      solved::float8, correct::float8, blank_count::float8 as "blankCount"
    from ${keyColumn.table}
    where ${and(sql`owner_id = ${studentId} and session_count + solved > 0`, where)}
    order by key`);
  return rows;
}

export async function getLinkedStudentDetail(
  { database, clock }: AppContext,
  coachId: string,
  studentId: string,
): Promise<LinkedStudentDetail> {
  const now = clock.now();
  const student = await getLinkedStudent(database, coachId, studentId, now);
  const goalQuery = { where: isNull(goalRevisions.deletedAt), orderBy: goalRevisions.effectiveDate };
  const examQuery = { where: isNull(mockExams.deletedAt), orderBy: mockExams.date };
  return {
    ...(await getStudentOverview(database, student)),
    serverTime: now.toISOString(),
    goalRevisions: (await selectRecords(database, 'goalRevisions', studentId, goalQuery)).toReversed(),
    subjects: await selectRecords(database, 'subjects', studentId, { orderBy: subjects.order }),
    topics: await selectRecords(database, 'topics', studentId, { orderBy: topics.order }),
    mockExams: await selectRecords(database, 'mockExams', studentId, examQuery),
    totalsByDate: await selectCachedTotals(database, dailyStats.date, studentId),
    totalsBySubject: await selectCachedTotals(database, catalogTotals.id, studentId, eq(catalogTotals.kind, 'subject')),
    totalsByTopic: await selectCachedTotals(database, catalogTotals.id, studentId, eq(catalogTotals.kind, 'topic')),
  };
}

export async function listStudentActivities(
  { database, clock }: AppContext,
  coachId: string,
  studentId: string,
  { from, to }: DateRange,
): Promise<StudentActivity[]> {
  const student = await getLinkedStudent(database, coachId, studentId, clock.now());
  const { rows } = await database.execute<StudentActivity>(sql`
    select
      date, subject_id as "subjectId", topic_id as "topicId",
      sum(work_seconds)::float8 as "workSeconds", sum(session_count)::float8 as "sessionCount",
      sum(solved)::float8 as solved, sum(correct)::float8 as correct, sum(blank_count)::float8 as "blankCount"
    from ${buildActivitySource(student.id)}
    where date between ${from} and ${to}
    group by date, subject_id, topic_id
    order by date, subject_id, topic_id`);
  return rows;
}
