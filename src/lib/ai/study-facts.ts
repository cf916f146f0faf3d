import { getGoalOn } from '@/lib/goals';
import { DAYS_PER_WEEK, shiftDate, type LocalDate } from '@/lib/local-date';
import { getAccuracy } from '@/lib/question-counts';
import type { Subject, Topic } from '@/lib/records';
import type { StatsSource } from '@/lib/stats/lifetime-stats';
import { isGoalMetOn } from '@/lib/streak';
import {
  getMinutes,
  groupTotals,
  sumTotals,
  ZERO_TOTALS,
  type StudyActivity,
  type StudyTotals,
  type TotalsByKey,
} from '@/lib/study-totals';
import { needsWork } from '@/lib/subjects/topic-progress';

const MAX_SUBJECT_COUNT = 5;
const MAX_WEAK_TOPIC_COUNT = 3;

type Metrics = { minutes: number; questions: number; accuracyPercent: number | null };
type NamedMetrics = Metrics & { name: string };

/** Every number that a tip or a summary may quote. The model computes none. */
export type StudyFacts = Metrics & {
  dayCount: number;
  daysStudied: number;
  daysGoalMet: number;
  averageMinutesPerDay: number;
  dailyMinutesGoal: number | null;
  dailyQuestionsGoal: number | null;
  sameDaysOneWeekEarlier: Metrics;
  mostStudiedSubjects: NamedMetrics[];
  weakestTopics: NamedMetrics[];
};

function getMetrics(totals: StudyTotals): Metrics {
  return { minutes: getMinutes(totals), questions: totals.solved, accuracyPercent: getAccuracy(totals) };
}

function listNamedTotals(
  records: readonly (Subject | Topic)[],
  totalsById: TotalsByKey,
): { name: string; totals: StudyTotals }[] {
  return records.flatMap(({ id, name, deletedAt }) => {
    const totals = totalsById.get(id);
    return totals && deletedAt === null ? [{ name, totals }] : [];
  });
}

/** Describes the 7 days from `startDate`, without those after today. `activities` must cover these days. */
export function getStudyFacts(
  { subjects, topics, history, today }: Pick<StatsSource, 'subjects' | 'topics' | 'history' | 'today'>,
  activities: readonly StudyActivity[],
  startDate: LocalDate,
): StudyFacts {
  const dates = Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => shiftDate(startDate, dayIndex)).filter(
    (date) => date <= today,
  );
  const periodActivities = activities.filter(({ date }) => dates.includes(date));
  const metrics = getMetrics(sumTotals(periodActivities));
  const earlierTotals = dates.map((date) => history.totalsByDate.get(shiftDate(date, -DAYS_PER_WEEK)) ?? ZERO_TOTALS);
  const goal = getGoalOn(history.goalHistory, dates.at(-1) ?? today);

  return {
    ...metrics,
    dayCount: dates.length,
    daysStudied: groupTotals(periodActivities, 'date').size,
    daysGoalMet: dates.filter((date) => isGoalMetOn(history, date)).length,
    averageMinutesPerDay: Math.floor(metrics.minutes / dates.length),
    dailyMinutesGoal: goal?.dailyMinutesGoal ?? null,
    dailyQuestionsGoal: goal?.dailyQuestionsGoal ?? null,
    sameDaysOneWeekEarlier: getMetrics(sumTotals(earlierTotals)),
    mostStudiedSubjects: listNamedTotals(subjects, groupTotals(periodActivities, 'subjectId'))
      .map(({ name, totals }) => ({ name, ...getMetrics(totals) }))
      .sort((left, right) => right.minutes - left.minutes || right.questions - left.questions)
      .slice(0, MAX_SUBJECT_COUNT),
    weakestTopics: listNamedTotals(topics, groupTotals(periodActivities, 'topicId'))
      .filter(({ totals }) => needsWork(totals))
      .sort((left, right) => left.totals.correct / left.totals.solved - right.totals.correct / right.totals.solved)
      .slice(0, MAX_WEAK_TOPIC_COUNT)
      .map(({ name, totals }) => ({ name, ...getMetrics(totals) })),
  };
}
