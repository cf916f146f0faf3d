import { subDays } from 'date-fns';
import { and, count, desc, eq, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';

import type { AppContext } from '../../context.js';
import type { QueryExecutor } from '../../db/database.js';
import { openTasks, subjects, taskCompletions, tasks, topics } from '../../db/schema/index.js';
import { buildStudentSource, getLinkedStudent, listLinkedStudents, type LinkedStudent } from './linked-students.js';
import { addSolvedCounts } from './task-progress.js';
import {
  CURSOR_SEPARATOR,
  RECENT_TASK_DAY_COUNT,
  type CoachTask,
  type CoachTaskPage,
  type TaskPageQuery,
} from './task-schemas.js';

const SORT_COLUMNS = [tasks.createdAt, tasks.id, tasks.ownerId];

const matchesStudent = sql`student.id = ${tasks.ownerId}`;
const matchesCompletion = and(
  eq(taskCompletions.ownerId, tasks.ownerId),
  eq(taskCompletions.id, tasks.id),
  isNull(taskCompletions.deletedAt),
);
const taskStatus = sql<CoachTask['status']>`
  case
    when ${taskCompletions.doneAt} is not null then 'done'
    when ${tasks.dueDate} < student.today then 'overdue'
    else 'open'
  end`;

/** Returns the matching tasks of `students`, newest first. */
export async function selectCoachTasks(
  executor: QueryExecutor,
  students: LinkedStudent[],
  where?: SQL,
  limit?: number,
): Promise<CoachTask[]> {
  const query = executor
    .select({
      id: tasks.id,
      createdAt: tasks.createdAt,
      updatedAt: tasks.updatedAt,
      title: tasks.title,
      note: tasks.note,
      dueDate: tasks.dueDate,
      subjectId: tasks.subjectId,
      topicId: tasks.topicId,
      targetQuestionCount: tasks.targetQuestionCount,
      createdBy: tasks.createdBy,
      coachName: tasks.coachName,
      studentId: tasks.ownerId,
      studentName: sql<string>`student.name`,
      subject: { id: subjects.id, name: subjects.name, colorIndex: subjects.colorIndex, iconName: subjects.iconName },
      topic: { id: topics.id, name: topics.name },
      status: taskStatus,
      doneAt: taskCompletions.doneAt,
    })
    .from(tasks)
    .innerJoin(buildStudentSource(students), matchesStudent)
    .leftJoin(taskCompletions, matchesCompletion)
    .leftJoin(subjects, and(eq(subjects.ownerId, tasks.ownerId), eq(subjects.id, tasks.subjectId)))
    .leftJoin(topics, and(eq(topics.ownerId, tasks.ownerId), eq(topics.id, tasks.topicId)))
    .where(and(isNull(tasks.deletedAt), where))
    .orderBy(...SORT_COLUMNS.map(desc));
  const rows = await (limit === undefined ? query : query.limit(limit));
  const selectedTasks = rows.map((row) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
    deletedAt: null,
    doneAt: row.doneAt?.toISOString() ?? null,
  }));
  return addSolvedCounts(executor, students, selectedTasks);
}

/** Open and overdue tasks are found through their cache, since most of a coach's tasks are done. */
function matchAssignedTasks(coachId: string, status: CoachTask['status'] | undefined): SQL | undefined {
  if (status === undefined || status === 'done') {
    return and(eq(tasks.createdBy, coachId), status && isNotNull(taskCompletions.doneAt));
  }
  const openTaskKeys = sql`select owner_id, task_id from open_tasks where created_by = ${coachId}`;
  return and(sql`${[tasks.ownerId, tasks.id]} in (${openTaskKeys})`, eq(taskStatus, status));
}

async function countOpenTasks(
  executor: QueryExecutor,
  coachId: string,
  students: LinkedStudent[],
): Promise<Pick<CoachTaskPage, 'openCount' | 'overdueCount'>> {
  const [{ totalCount, overdueCount } = { totalCount: 0, overdueCount: 0 }] = await executor
    .select({
      totalCount: count(),
      overdueCount: sql`count(*) filter (where ${openTasks.dueDate} < student.today)`.mapWith(Number),
    })
    .from(openTasks)
    .innerJoin(buildStudentSource(students), sql`student.id = ${openTasks.ownerId}`)
    .where(eq(openTasks.createdBy, coachId));
  return { openCount: totalCount - overdueCount, overdueCount };
}

export async function listAssignedTasks(
  { database, clock }: AppContext,
  coachId: string,
  { status, studentId, cursor, limit }: TaskPageQuery,
): Promise<CoachTaskPage> {
  const students = await listLinkedStudents(database, coachId, clock.now(), studentId ? [studentId] : undefined);
  const where = and(matchAssignedTasks(coachId, status), cursor && sql`${SORT_COLUMNS} < ${cursor}`);
  const candidates = await selectCoachTasks(database, students, where, limit + 1);
  const lastTask = candidates.length > limit ? candidates[limit - 1] : undefined;
  return {
    tasks: candidates.slice(0, limit),
    nextCursor: lastTask ? [lastTask.createdAt, lastTask.id, lastTask.studentId].join(CURSOR_SEPARATOR) : null,
    ...(await countOpenTasks(database, coachId, students)),
  };
}

export async function listStudentTasks(
  { database, clock }: AppContext,
  coachId: string,
  studentId: string,
  doneSince = subDays(clock.now(), RECENT_TASK_DAY_COUNT).toISOString(),
): Promise<CoachTask[]> {
  const student = await getLinkedStudent(database, coachId, studentId, clock.now());
  const taskKeys = sql`
    select owner_id, task_id from open_tasks where owner_id = ${studentId}
    union all
    select owner_id, id from task_completions
    where owner_id = ${studentId} and done_at >= ${doneSince} and deleted_at is null`;
  return selectCoachTasks(database, [student], sql`${[tasks.ownerId, tasks.id]} in (${taskKeys})`);
}
