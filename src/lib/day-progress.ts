import { getGoalOn, isGoalMet, type DailyGoal } from './goals';
import type { LocalDate } from './local-date';
import { getCurrentStreak, type StudyHistory } from './streak';
import { getMinutes, ZERO_TOTALS, type StudyTotals } from './study-totals';

export type DayProgress = {
  totals: StudyTotals;
  minutes: number;
  goal: DailyGoal | null;
  isGoalMet: boolean;
  streak: number;
};

export function getDayProgress(history: StudyHistory, date: LocalDate): DayProgress {
  const totals = history.totalsByDate.get(date) ?? ZERO_TOTALS;
  const goal = getGoalOn(history.goalHistory, date);
  return {
    totals,
    minutes: getMinutes(totals),
    goal,
    isGoalMet: isGoalMet(totals, goal),
    streak: getCurrentStreak(history, date),
  };
}
