import { sql } from 'drizzle-orm';

import type { AppContext } from '../../context.js';
import type { QueryExecutor } from '../../db/database.js';
import { getCurrentStreak } from '../stats/service.js';
import { listLinkedStudents, type LinkedStudent } from './linked-students.js';
import type { CoachDashboard, StudentDay, StudentOverview } from './student-schemas.js';

const RECENT_DAY_COUNT = 14;
/** Time zones differ by up to 26 hours, so the local dates of one instant differ by up to 2. */
const MAX_ZONE_OFFSET_DAYS = 2;

type StudyFigures = {
  id: string;
  days: (StudentDay & { streakLength: number })[];
  lastSessionEndedAt: string | null;
  overdueTaskCount: number;
};

async function selectStudyFigures(
  executor: QueryExecutor,
  students: LinkedStudent[],
): Promise<Map<string, StudyFigures>> {
  const { rows } = await executor.execute<StudyFigures>(sql`
    select
      student.id,
      (
        select json_agg(day order by date) from (
          select
            today - days_ago as date,
            (
              select coalesce(sum(work_seconds), 0) from focus_sessions
              where owner_id = student.id and local_date = today - days_ago and deleted_at is null
            ) as "workSeconds",
            coalesce(questions, 0) as solved,
            coalesce(goal_met, false) as "goalMet",
            coalesce(streak_length, 0) as "streakLength"
          from generate_series(0, ${RECENT_DAY_COUNT - 1}::integer) as days_ago
          left join daily_stats
            on owner_id = student.id and date = today - days_ago and date > today - ${RECENT_DAY_COUNT}::integer
        ) as day
      ) as days,
      (
        select to_json(max(ended_at)) from focus_sessions
        where owner_id = student.id and deleted_at is null
          and local_date between last_session.date - ${MAX_ZONE_OFFSET_DAYS}::integer and last_session.date
      ) as "lastSessionEndedAt",
      (
        select count(*)::integer from tasks
        where owner_id = student.id and deleted_at is null and due_date < today and not exists (
          select from task_completions as completion
          where (completion.owner_id, completion.id) = (tasks.owner_id, tasks.id)
            and completion.deleted_at is null and done_at is not null
        )
      ) as "overdueTaskCount"
    from json_to_recordset(${JSON.stringify(students, ['id', 'today'])}) as student(id uuid, today date),
    lateral (
      select max(local_date) as date from focus_sessions
      where owner_id = student.id and deleted_at is null and local_date <= today + ${MAX_ZONE_OFFSET_DAYS}::integer
    ) as last_session`);
  return new Map(rows.map((row) => [row.id, row]));
}

function toOverview(student: LinkedStudent, figuresById: Map<string, StudyFigures>): StudentOverview {
  const { id, linkId, displayName, examTrack, examField, examDate, today } = student;
  const figures = figuresById.get(id);
  if (!figures) {
    throw new Error(`figuresById lacks student ${id}`);
  }
  return {
    id,
    linkId,
    displayName,
    examTrack,
    examField,
    examDate,
    today,
    linkedAt: student.linkedAt.toISOString(),
    lastSyncedAt: student.lastSyncedAt?.toISOString() ?? null,
    recentDays: figures.days.map(({ date, workSeconds, solved, goalMet }) => ({ date, workSeconds, solved, goalMet })),
    streak: getCurrentStreak(figures.days, today),
    lastSessionEndedAt: figures.lastSessionEndedAt && new Date(figures.lastSessionEndedAt).toISOString(),
    overdueTaskCount: figures.overdueTaskCount,
  };
}

export async function getStudentOverview(executor: QueryExecutor, student: LinkedStudent): Promise<StudentOverview> {
  return toOverview(student, await selectStudyFigures(executor, [student]));
}

/** Takes two queries for any number of students. */
export async function getCoachDashboard({ database, clock }: AppContext, coachId: string): Promise<CoachDashboard> {
  const now = clock.now();
  const students = await listLinkedStudents(database, coachId, now);
  const figuresById = await selectStudyFigures(database, students);
  return { students: students.map((student) => toOverview(student, figuresById)), serverTime: now.toISOString() };
}
