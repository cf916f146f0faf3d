import type { Translate } from '@/i18n/translate';
import type { DayProgress } from '@/lib/day-progress';
import { getActiveBlock, type TimerState } from '@/lib/timer/timer-state';

function formatGoalHeadline(t: Translate, { goal, isGoalMet, minutes, totals }: DayProgress): string {
  if (goal === null) return t('home.hero.noGoal');
  if (isGoalMet) return t('home.hero.goalMet');
  if (minutes < goal.dailyMinutesGoal) return t('home.hero.minutesLeft', { count: goal.dailyMinutesGoal - minutes });
  return t('home.hero.questionsLeft', { count: goal.dailyQuestionsGoal - totals.solved });
}

/** An active phase replaces the goal's remaining minutes, which would be read as the block's. */
export function formatHeroHeadline(t: Translate, progress: DayProgress, timerState: TimerState): string {
  if (!timerState.phase) return formatGoalHeadline(t, progress);
  if (timerState.phase.isPaused) return t('timer.status.paused');
  return t(getActiveBlock(timerState) ? 'home.hero.focusing' : 'home.hero.onBreak');
}
