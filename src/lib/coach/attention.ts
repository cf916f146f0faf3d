import { millisecondsInDay } from 'date-fns/constants';

import { DAYS_PER_WEEK } from '@/lib/local-date';
import type { StudentOverview } from '@/services/api/generated/types.gen';

import { sumDayMinutes } from './recent-days';

const INACTIVE_DAY_THRESHOLD = 3;
const MIN_MINUTES_RATIO = 0.5;
const OVERDUE_TASK_THRESHOLD = 2;

export type AttentionReason =
  | { kind: 'noSessions' }
  | { kind: 'inactive'; dayCount: number }
  | { kind: 'minutesDrop'; percent: number }
  | { kind: 'overdueTasks'; taskCount: number };

/** Counts periods of 24 hours, not calendar days. */
function checkInactivity({ lastSessionEndedAt }: StudentOverview, nowMs: number): AttentionReason | null {
  if (lastSessionEndedAt === null) return { kind: 'noSessions' };
  const dayCount = Math.floor((nowMs - Date.parse(lastSessionEndedAt)) / millisecondsInDay);
  return dayCount >= INACTIVE_DAY_THRESHOLD ? { kind: 'inactive', dayCount } : null;
}

/** Compares rolling weeks: early in a calendar week, constant study is under half of the previous week's total. */
function checkMinutesDrop({ recentDays }: StudentOverview): AttentionReason | null {
  const previousMinutes = sumDayMinutes(recentDays.slice(0, -DAYS_PER_WEEK));
  const minutes = sumDayMinutes(recentDays.slice(-DAYS_PER_WEEK));
  if (minutes >= previousMinutes * MIN_MINUTES_RATIO) return null;
  // Rounded down, so that 100% always means no minutes at all.
  return { kind: 'minutesDrop', percent: Math.floor(((previousMinutes - minutes) * 100) / previousMinutes) };
}

function checkOverdueTasks({ overdueTaskCount: taskCount }: StudentOverview): AttentionReason | null {
  return taskCount >= OVERDUE_TASK_THRESHOLD ? { kind: 'overdueTasks', taskCount } : null;
}

/** Returns every reason for which `student` needs attention at `nowMs`; empty if there is none. */
export function listAttentionReasons(student: StudentOverview, nowMs: number): AttentionReason[] {
  const results = [checkInactivity(student, nowMs), checkMinutesDrop(student), checkOverdueTasks(student)];
  return results.filter((reason) => reason !== null);
}
