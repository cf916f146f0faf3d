import type { Translate } from '@/i18n/translate';
import type { DayProgress } from '@/lib/day-progress';
import { getWrongCount, type QuestionCounts } from '@/lib/question-counts';
import type { ProgressPoint } from '@/lib/widgets/progress-timeline';
import {
  COUNT_PLACEHOLDER,
  type WidgetEntry,
  type WidgetMetric,
  type WidgetStreak,
} from '@/lib/widgets/snapshot-types';

type MetricFigures = Pick<WidgetMetric, 'value' | 'goal' | 'goalWeight'>;

function buildMetric(
  t: Translate,
  name: 'minutes' | 'questions' | 'questionsWithoutGoal',
  figures: MetricFigures,
): WidgetMetric {
  // As text, so that it gets no thousands separator: widgets have no room for one.
  const goal = String(figures.goal);
  return {
    ...figures,
    caption: t(`widgets.captions.${name}`, { goal }),
    labelTemplate: t(`widgets.labels.${name}`, { goal, value: COUNT_PLACEHOLDER }),
  };
}

function buildStreak(t: Translate, { streak, isGoalMet }: DayProgress): WidgetStreak {
  const streakLabel = t('home.streakLabel', { count: streak });
  return { dayCount: streak, isGoalMet, label: isGoalMet ? `${streakLabel}, ${t('home.hero.goalMet')}` : streakLabel };
}

export function buildWidgetEntry(t: Translate, point: ProgressPoint, counterCounts: QuestionCounts): WidgetEntry {
  const { minutes, totals, goal } = point.progress;
  const questionsGoal = goal?.dailyQuestionsGoal ?? 0;
  const questionsWeight = questionsGoal > 0 ? 0.5 : 0;
  return {
    startsAtMs: point.startsAtMs,
    minutes: buildMetric(t, 'minutes', {
      value: minutes,
      goal: goal?.dailyMinutesGoal ?? 0,
      goalWeight: 1 - questionsWeight,
    }),
    questions: buildMetric(t, questionsGoal > 0 ? 'questions' : 'questionsWithoutGoal', {
      value: totals.solved,
      goal: questionsGoal,
      goalWeight: questionsWeight,
    }),
    correctCount: counterCounts.correct,
    wrongCount: getWrongCount(counterCounts),
    streak: buildStreak(t, point.progress),
    streakAfterTaps: buildStreak(t, point.progressAfterTaps),
  };
}
