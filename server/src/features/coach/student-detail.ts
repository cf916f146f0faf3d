import { isNull, sql, type SQL } from 'drizzle-orm';

import type { AppContext } from '../../context.js';
import type { QueryExecutor } from '../../db/database.js';
import { goalRevisions, mockExams, subjects, topics } from '../../db/schema/index.js';
import { selectRecords } from '../records/store.js';
import type { DateRange } from '../stats/schemas.js';
import { getStudentOverview } from './dashboard.js';
import { getLinkedStudent } from './linked-students.js';
import type { KeyedTotals, LinkedStudentDetail, StudentActivity } from './student-schemas.js';

type GroupedTotals = Pick<LinkedStudentDetail, 'totalsByDate' | 'totalsBySubject' | 'totalsByTopic'>;

const TOTALS_SELECTION = sql`
  sum(work_seconds)::float8 as "workSeconds", sum(session_count)::float8 as "sessionCount",
  sum(solved)::float8 as solved, sum(correct)::float8 as correct, sum(blank_count)::float8 as "blankCount"`;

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

async function selectGroupedTotals(executor: QueryExecutor, studentId: string): Promise<GroupedTotals> {
  const { rows } = await executor.execute<KeyedTotals & { groupName: keyof GroupedTotals }>(sql`
    select
      case
        when date is not null then 'totalsByDate'
        when subject_id is not null then 'totalsBySubject'
        else 'totalsByTopic'
      end as "groupName",
      concat(date, subject_id, topic_id) as key,
      ${TOTALS_SELECTION}
    from ${buildActivitySource(studentId)}
    group by grouping sets (date, subject_id, topic_id)
    having num_nonnulls(date, subject_id, topic_id) = 1
    order by date`);
  const groupedTotals: GroupedTotals = { totalsByDate: [], totalsBySubject: [], totalsByTopic: [] };
  for (const { groupName, ...totals } of rows) {
    groupedTotals[groupName].push(totals);
  }
  return groupedTotals;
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
    ...(await selectGroupedTotals(database, studentId)),
    serverTime: now.toISOString(),
    goalRevisions: (await selectRecords(database, 'goalRevisions', studentId, goalQuery)).toReversed(),
    subjects: await selectRecords(database, 'subjects', studentId, { orderBy: subjects.order }),
    topics: await selectRecords(database, 'topics', studentId, { orderBy: topics.order }),
    mockExams: await selectRecords(database, 'mockExams', studentId, examQuery),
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
    select date, subject_id as "subjectId", topic_id as "topicId", ${TOTALS_SELECTION}
    from ${buildActivitySource(student.id)}
    where date between ${from} and ${to}
    group by date, subject_id, topic_id
    order by date, subject_id, topic_id`);
  return rows;
}
