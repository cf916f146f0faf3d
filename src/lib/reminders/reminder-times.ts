import { parseISO } from 'date-fns';

import { shiftDate, toLocalDate, type LocalDate } from '@/lib/local-date';

/** Single dates replace a repeating trigger so that today's can be dropped. iOS keeps at most 64 pending requests. */
const SCHEDULED_DAY_COUNT = 14;

/** Returns the instant of `reminderTime` (`HH:mm`) on `date` in the device's time zone. */
export function getReminderMs(reminderTime: string, date: LocalDate): number {
  return parseISO(`${date}T${reminderTime}`).getTime();
}

/** Returns the instants of the next 14 reminders. They start tomorrow if today's has passed or is not needed. */
export function listReminderTimes(reminderTime: string, nowMs: number, isGoalMetToday: boolean): number[] {
  const today = toLocalDate(nowMs);
  const firstDayOffset = isGoalMetToday || getReminderMs(reminderTime, today) <= nowMs ? 1 : 0;
  return Array.from({ length: SCHEDULED_DAY_COUNT }, (_, dayIndex) =>
    getReminderMs(reminderTime, shiftDate(today, firstDayOffset + dayIndex)),
  );
}
