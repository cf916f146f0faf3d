import type { Translator } from '@/i18n/translator';
import { countDaysBetween, toLocalDate, type LocalDate } from '@/lib/local-date';
import type { TaskSummary } from '@/lib/tasks/task-status';

/** Returns the day of completion, the delay or the due day; null for an open task with no due date. */
export function formatDueLabel(
  { t, formatDay }: Translator,
  { status, dueDate, doneAt }: Pick<TaskSummary, 'status' | 'dueDate' | 'doneAt'>,
  today: LocalDate,
): string | null {
  if (doneAt !== null) return t('tasks.due.done', { day: formatDay(toLocalDate(Date.parse(doneAt)), today) });
  if (dueDate === null) return null;
  if (status !== 'overdue') return formatDay(dueDate, today);
  // `status` follows the student's time zone, so a coach's `today` can still equal `dueDate`.
  return t('tasks.due.overdue', { count: Math.max(1, countDaysBetween(dueDate, today)) });
}
