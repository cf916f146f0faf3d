import type { DateFormatters } from '@/i18n/date-formatters';
import type { Translator } from '@/i18n/translator';
import { joinDetails } from '@/lib/join-details';
import { DAYS_PER_WEEK, shiftDate, type LocalDate } from '@/lib/local-date';
import { getAccuracy, getNet, type QuestionCounts } from '@/lib/question-counts';
import type { ExamTrack } from '@/lib/records';
import { getDayOfMonth, getMonthStart } from '@/lib/stats/goal-calendar';
import type { StatsMetric } from '@/lib/stats/week-stats';

/** Returns "Jan 4 – 10" or "4 – 10 Oca", by the locale's order. Hermes lacks `DateTimeFormat.formatRange`. */
export function formatWeekRange({ formatDate }: DateFormatters, weekStart: LocalDate): string {
  const weekEnd = shiftDate(weekStart, DAYS_PER_WEEK - 1);
  const startText = formatDate(weekStart, 'dayMonth');
  const endText = formatDate(weekEnd, 'dayMonth');
  if (getMonthStart(weekStart) !== getMonthStart(weekEnd)) return `${startText} – ${endText}`;

  const isMonthFirst = startText.startsWith(formatDate(weekStart, 'month'));
  return isMonthFirst ? `${startText} – ${getDayOfMonth(weekEnd)}` : `${getDayOfMonth(weekStart)} – ${endText}`;
}

/** Returns `value` with the unit of `metric`, as in "2 h 15 min" or "40 questions". */
export function formatMetric({ t, formatDuration }: Translator, value: number, metric: StatsMetric): string {
  return metric === 'minutes' ? formatDuration(value) : t('common.units.questions', { count: value });
}

export function formatAccuracyAndNet(
  { t, formatPercent }: Translator,
  counts: QuestionCounts,
  examTrack: ExamTrack,
): string {
  const net = getNet(counts, examTrack);
  return joinDetails([
    t('stats.accuracyValue', { percent: formatPercent(getAccuracy(counts)) }),
    net !== null && t('stats.netValue', { net }),
  ]);
}
