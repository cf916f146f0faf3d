import { matchesQuery } from '@/lib/text-search';
import type { CoachDashboard, StudentOverview } from '@/services/api/generated/types.gen';

import { listAttentionReasons, type AttentionReason } from './attention';
import { getWeekFigures, type WeekFigures } from './recent-days';

/** Sorts Ç after C and İ after I, in either app language. */
const NAME_COLLATOR = new Intl.Collator('tr');

export type StudentSummary = StudentOverview & { week: WeekFigures; attentionReasons: readonly AttentionReason[] };

type GroupFigures = { attentionCount: number; averageWeekMinutes: number; studiedTodayCount: number };

export function compareNames(left: string, right: string): number {
  return NAME_COLLATOR.compare(left, right);
}

export function needsAttention({ attentionReasons }: StudentSummary): boolean {
  return attentionReasons.length > 0;
}

function getInactiveDayCount({ attentionReasons }: StudentSummary): number {
  return attentionReasons.find((reason) => reason.kind === 'inactive')?.dayCount ?? 0;
}

/**
 * Orders by number of attention reasons, then by days without focus, then by name.
 * `serverTime` makes the result independent of the device clock.
 */
export function summarizeStudents({ students, serverTime }: CoachDashboard): StudentSummary[] {
  const nowMs = Date.parse(serverTime);
  return students
    .map((student) => ({
      ...student,
      week: getWeekFigures(student),
      attentionReasons: listAttentionReasons(student, nowMs),
    }))
    .sort(
      (left, right) =>
        right.attentionReasons.length - left.attentionReasons.length ||
        getInactiveDayCount(right) - getInactiveDayCount(left) ||
        compareNames(left.displayName, right.displayName),
    );
}

function hasStudiedToday({ recentDays, today }: StudentSummary): boolean {
  return recentDays.some(({ date, workSeconds, solved }) => date === today && (workSeconds > 0 || solved > 0));
}

/** `students` must not be empty. */
export function getGroupFigures(students: readonly StudentSummary[]): GroupFigures {
  return {
    attentionCount: students.filter(needsAttention).length,
    averageWeekMinutes: Math.floor(students.reduce((sum, { week }) => sum + week.minutes, 0) / students.length),
    studiedTodayCount: students.filter(hasStudiedToday).length,
  };
}

export function searchStudents(students: readonly StudentSummary[], query: string): StudentSummary[] {
  return students.filter(({ displayName }) => matchesQuery(displayName, query));
}
