import { sql } from 'drizzle-orm';

import type { AppContext } from '../../context.js';
import type { QueryExecutor } from '../../db/database.js';
import { shiftDate } from '../../lib/dates.js';
import { getCurrentStreak } from '../stats/service.js';
import { buildStudentSource, listLinkedStudents, type LinkedStudent } from './linked-students.js';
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
        select coalesce(json_agg(day), '[]') from (
          select
            date, work_seconds as "workSeconds", solved,
            streak_length > 0 as "goalMet", streak_length as "streakLength"
          from daily_stats
          where owner_id = student.id and date > today - ${RECENT_DAY_COUNT}::integer and date <= today
        ) as day
      ) as days,
      (
        select to_json(max(ended_at)) from focus_sessions
        where owner_id = student.id and deleted_at is null
          and local_date between last_session.date - ${MAX_ZONE_OFFSET_DAYS}::integer and last_session.date
      ) as "lastSessionEndedAt",
      (select count(*)::integer from open_tasks where owner_id = student.id and due_date < today) as "overdueTaskCount"
    from ${buildStudentSource(students)},
    lateral (
      select max(local_date) as date from focus_sessions
      where owner_id = student.id and deleted_at is null and local_date <= today + ${MAX_ZONE_OFFSET_DAYS}::integer
    ) as last_session`);
  return new Map(rows.map((row) => [row.id, row]));
}

function fillRecentDays(cachedDays: StudentDay[], today: string): StudentDay[] {
  return Array.from({ length: RECENT_DAY_COUNT }, (_, index) => {
    const date = shiftDate(today, index + 1 - RECENT_DAY_COUNT);
    const { workSeconds = 0, solved = 0, goalMet = false } = cachedDays.find((day) => day.date === date) ?? {};
    return { date, workSeconds, solved, goalMet };
  });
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
    recentDays: fillRecentDays(figures.days, today),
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
