import { sql } from 'drizzle-orm';

import type { QueryExecutor } from '../../db/database.js';
import { getLocalDate } from '../../lib/dates.js';
import type { LinkedStudent } from './linked-students.js';
import type { CoachTask } from './task-schemas.js';

export type TaskWithoutProgress = Omit<CoachTask, 'solvedCount'>;

/**
 * Adds the questions solved in each task's topic, else its subject, else any subject, from its creation until it is
 * done. An entry that is backdated to a day before the task does not count.
 */
export async function addSolvedCounts(
  executor: QueryExecutor,
  students: LinkedStudent[],
  tasks: TaskWithoutProgress[],
): Promise<CoachTask[]> {
  const timezonesById = new Map(students.map((student) => [student.id, student.timezone]));
  const targets = tasks.flatMap(({ studentId, subjectId, topicId, createdAt, doneAt, targetQuestionCount }, index) => {
    const timezone = timezonesById.get(studentId);
    if (targetQuestionCount === null || timezone === undefined) {
      return [];
    }
    const startDate = getLocalDate(new Date(createdAt), timezone);
    const endDate = doneAt && getLocalDate(new Date(doneAt), timezone);
    return { index, studentId, subjectId, topicId, createdAt, doneAt, startDate, endDate };
  });
  const { rows } = await executor.execute<{ index: number; solvedCount: number }>(sql`
    select index, (
      select coalesce(sum(solved), 0)::float8 from question_entries
      where owner_id = "studentId" and deleted_at is null
        and date between "startDate" and coalesce("endDate", 'infinity')
        and created_at between "createdAt" and coalesce("doneAt", 'infinity')
        and ("subjectId" is null or subject_id = "subjectId")
        and ("topicId" is null or topic_id = "topicId")
    ) as "solvedCount"
    from json_to_recordset(${JSON.stringify(targets)}) as (
      index integer, "studentId" uuid, "subjectId" uuid, "topicId" uuid,
      "createdAt" timestamptz, "doneAt" timestamptz, "startDate" date, "endDate" date
    )`);
  const countsByIndex = new Map(rows.map((row) => [row.index, row.solvedCount]));
  return tasks.map((task, index) => ({ ...task, solvedCount: countsByIndex.get(index) ?? 0 }));
}
