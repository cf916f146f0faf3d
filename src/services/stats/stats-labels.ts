import type { DateFormatters } from '@/i18n/date-formatters';
import type { Translator } from '@/i18n/translator';
import { joinDetails } from '@/lib/join-details';
import { DAYS_PER_WEEK, shiftDate, type LocalDate } from '@/lib/local-date';
import { getAccuracy, getNet, type QuestionCounts } from '@/lib/question-counts';
import type { ExamTrack } from '@/lib/records';
import { getDayOfMonth, getMonthStart } from '@/lib/stats/goal-calendar';
import type { StatsMetric } from '@/lib/stats/week-stats';

const NO_BREAK_SPACE = '\u00A0';

/** Returns "Jan 4 – 10" or "4 – 10 Oca", by the locale's order. Hermes lacks `DateTimeFormat.formatRange`. */
export function formatWeekRange({ formatDate }: DateFormatters, weekStart: LocalDate): string {
  const weekEnd = shiftDate(weekStart, DAYS_PER_WEEK - 1);
  // On a narrow screen the label wraps at the dash, never inside a date.
  const startText = formatDate(weekStart, 'dayMonth').replace(/ /g, NO_BREAK_SPACE);
  const endText = formatDate(weekEnd, 'dayMonth').replace(/ /g, NO_BREAK_SPACE);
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

/** Returns a duration in one unit, rounded down, to fit a tile: "55 min", "7.9 h" or "64 h". */
export function formatCompactDuration({ t, formatDuration }: Translator, minutes: number): string {
  if (minutes < 60) return formatDuration(minutes);
  const hours = Math.floor(minutes / 6) / 10;
  return t('common.units.hours', { count: hours < 10 ? hours : Math.floor(hours) });
}
