import { getGoalOn, isGoalMet, type DailyGoal, type GoalHistory } from '@/lib/goals';
import { DAYS_PER_WEEK, listWeekDates, shiftDate, type LocalDate } from '@/lib/local-date';
import { getMinutes, sumTotals, type StudyActivity, type StudyTotals } from '@/lib/study-totals';

export const STATS_METRICS = ['minutes', 'questions'] as const;

export type StatsMetric = (typeof STATS_METRICS)[number];

/** `subjectId` is null for mock exams, which belong to no subject. */
export type SubjectTotals = { subjectId: string | null; totals: StudyTotals };

export type PeriodStats = {
  totals: StudyTotals;
  /** Adds up to `totals`. */
  subjectTotals: readonly SubjectTotals[];
  /** The sum of the period's daily goals; 0 means no goal. */
  targets: Record<StatsMetric, number>;
};

export type DayStats = PeriodStats & { date: LocalDate; isGoalMet: boolean };

export type WeekStats = PeriodStats & {
  days: readonly DayStats[];
  /** Of the week before, up to the same weekday while the chosen week is still running. */
  previousTotals: StudyTotals;
};

export type WeekActivities = {
  weekStart: LocalDate;
  activities: readonly StudyActivity[];
  previousActivities: readonly StudyActivity[];
};

export function getMetricValue(totals: StudyTotals, metric: StatsMetric): number {
  return metric === 'minutes' ? getMinutes(totals) : totals.solved;
}

/** Returns seconds or questions: unlike `getMetricValue`, it does not round a short session down to nothing. */
export function getMetricWeight(totals: StudyTotals, metric: StatsMetric): number {
  return metric === 'minutes' ? totals.workSeconds : totals.solved;
}

function getPeriodStats(activities: readonly StudyActivity[], goals: readonly (DailyGoal | null)[]): PeriodStats {
  const subjectIds = new Set(activities.map((activity) => activity.subjectId));
  return {
    totals: sumTotals(activities),
    subjectTotals: [...subjectIds].map((subjectId) => ({
      subjectId,
      totals: sumTotals(activities.filter((activity) => activity.subjectId === subjectId)),
    })),
    targets: {
      minutes: goals.reduce((sum, goal) => sum + (goal?.dailyMinutesGoal ?? 0), 0),
      questions: goals.reduce((sum, goal) => sum + (goal?.dailyQuestionsGoal ?? 0), 0),
    },
  };
}

export function getWeekStats(week: WeekActivities, goalHistory: GoalHistory, today: LocalDate): WeekStats {
  const dates = listWeekDates(week.weekStart);
  const days = dates.map((date) => {
    const goal = getGoalOn(goalHistory, date);
    const dayActivities = week.activities.filter((activity) => activity.date === date);
    const stats = getPeriodStats(dayActivities, [goal]);
    return { ...stats, date, isGoalMet: isGoalMet(stats.totals, goal) };
  });
  const goals = dates.map((date) => getGoalOn(goalHistory, date));
  const lastComparedDate = shiftDate(today, -DAYS_PER_WEEK);

  return {
    ...getPeriodStats(week.activities, goals),
    days,
    previousTotals: sumTotals(week.previousActivities.filter(({ date }) => date <= lastComparedDate)),
  };
}

/** Returns the whole percentage by which the week differs from `previousTotals`; null if those are 0. */
export function getChangePercent({ totals, previousTotals }: WeekStats, metric: StatsMetric): number | null {
  const previousValue = getMetricValue(previousTotals, metric);
  if (previousValue === 0) return null;
  return Math.round((getMetricValue(totals, metric) * 100) / previousValue) - 100;
}

/** Returns the subjects that have any of `metric`, the largest first. */
export function rankSubjects(subjectTotals: readonly SubjectTotals[], metric: StatsMetric): SubjectTotals[] {
  return subjectTotals
    .filter(({ totals }) => getMetricWeight(totals, metric) > 0)
    .sort((left, right) => getMetricWeight(right.totals, metric) - getMetricWeight(left.totals, metric));
}
