import type { Translator } from '@/i18n/translator';
import { joinDetails } from '@/lib/join-details';
import { DAYS_PER_WEEK, getWeekStart, listWeekDates, shiftDate, toLocalDate } from '@/lib/local-date';
import { getExamNet } from '@/lib/mock-exams/exam-results';
import { getWeekStats, type WeekActivities, type WeekStats } from '@/lib/stats/week-stats';
import { getMinutes } from '@/lib/study-totals';
import type { CoachTask, LinkedStudentDetail } from '@/services/api/generated/types.gen';
import { getExamTitle } from '@/services/mock-exams/exam-title';
import { formatAccuracyAndNet } from '@/services/stats/stats-labels';

type ReportInput = { student: LinkedStudentDetail; week: WeekActivities; tasks: readonly CoachTask[] };

function isCurrentWeek({ student, week }: ReportInput): boolean {
  return week.weekStart === getWeekStart(student.today);
}

function listSummaryLines(translator: Translator, input: ReportInput, stats: WeekStats): string[] {
  const { t, formatDuration, formatNumber } = translator;
  const { examTrack, streak, today } = input.student;
  const { totals, previousTotals } = stats;
  const elapsedDays = stats.days.filter(({ date }) => date <= today);
  const comparisonKey = isCurrentWeek(input) ? 'stats.change.sameDays' : 'stats.change.wholeWeek';
  const accuracy = totals.solved > 0 && formatAccuracyAndNet(translator, totals, examTrack);
  return [
    t('coach.report.focusTime', { value: formatDuration(getMinutes(totals)) }),
    getMinutes(previousTotals) > 0 && t(comparisonKey, { value: formatDuration(getMinutes(previousTotals)) }),
    t('coach.report.questions', { value: joinDetails([formatNumber(totals.solved), accuracy]) }),
    t('coach.report.goalDays', {
      goalDayCount: elapsedDays.filter((day) => day.isGoalMet).length,
      dayCount: elapsedDays.length,
    }),
    isCurrentWeek(input) && streak > 0 && t('home.streakLabel', { count: streak }),
  ].filter((line) => line !== false);
}

function listSubjectLines({ t, formatDuration }: Translator, { student }: ReportInput, stats: WeekStats): string[] {
  return stats.subjectTotals
    .filter(({ subjectId }) => subjectId !== null)
    .sort((left, right) => right.totals.workSeconds - left.totals.workSeconds)
    .map(({ subjectId, totals }) => {
      const name = student.subjects.find(({ id }) => id === subjectId)?.name ?? t('stats.unknownSubject');
      const figures = [
        totals.workSeconds > 0 && formatDuration(getMinutes(totals)),
        totals.solved > 0 && t('common.units.questions', { count: totals.solved }),
      ];
      return `${name}: ${joinDetails(figures)}`;
    });
}

function listExamLines({ t, formatDate }: Translator, { student, week }: ReportInput): string[] {
  return listWeekDates(week.weekStart)
    .flatMap((date) => student.mockExams.filter((exam) => exam.date === date))
    .map((exam) => {
      const net = t('stats.netValue', { net: getExamNet(exam) });
      return `${getExamTitle(t, exam)} (${formatDate(exam.date, 'dayMonth')}): ${net}`;
    });
}

function listTaskLines({ t }: Translator, input: ReportInput): string[] {
  const { tasks, week } = input;
  const dates = listWeekDates(week.weekStart);
  const doneCount = tasks.filter(({ doneAt }) => doneAt && dates.includes(toLocalDate(Date.parse(doneAt)))).length;
  const overdueCount = tasks.filter(({ status }) => status === 'overdue').length;
  return [
    doneCount > 0 && t('coach.report.doneTasks', { count: doneCount }),
    isCurrentWeek(input) && overdueCount > 0 && t('coach.attention.overdueTasks', { count: overdueCount }),
  ].filter((line) => line !== false);
}

function formatSection(title: string, lines: readonly string[]): string | null {
  return lines.length === 0 ? null : [title, ...lines.map((line) => `• ${line}`)].join('\n');
}

/** Returns null once the student has synced after the end of the week. */
function formatSyncNote({ t, formatDate, formatTime }: Translator, { student, week }: ReportInput): string | null {
  if (student.lastSyncedAt === null) return t('coach.detail.neverSynced');
  const syncedAtMs = Date.parse(student.lastSyncedAt);
  const syncDate = toLocalDate(syncedAtMs);
  if (getWeekStart(syncDate) > week.weekStart) return null;
  return t('coach.report.asOf', { day: formatDate(syncDate, 'dayMonth'), time: formatTime(syncedAtMs) });
}

/** Returns plain text for a parent. The streak and overdue tasks describe today, so a past week omits them. */
export function formatWeeklyReport(translator: Translator, input: ReportInput): string {
  const { t, formatDate } = translator;
  const { student, week } = input;
  const stats = getWeekStats(week, student.goalRevisions, student.today);
  const weekEnd = shiftDate(week.weekStart, DAYS_PER_WEEK - 1);
  const dateRange = `${formatDate(week.weekStart, 'dayMonth')} – ${formatDate(weekEnd, 'dayMonthYear')}`;
  return [
    `${t('coach.report.heading', { name: student.displayName })}\n${dateRange}`,
    formatSection(t('coach.report.summary'), listSummaryLines(translator, input, stats)),
    formatSection(t('common.tabs.subjects'), listSubjectLines(translator, input, stats)),
    formatSection(t('stats.mockExams'), listExamLines(translator, input)),
    formatSection(t('common.tabs.tasks'), listTaskLines(translator, input)),
    formatSyncNote(translator, input),
  ]
    .filter((paragraph) => paragraph !== null)
    .join('\n\n');
}
