import { getGoalOn } from '@/lib/goals';
import type { LocalDate } from '@/lib/local-date';
import type { QuestionCounts } from '@/lib/question-counts';
import { sumTotals } from '@/lib/study-totals';
import type { AccountState } from '@/services/storage/account-state';
import { selectGoalHistory } from '@/services/storage/record-selectors';
import { selectActivitiesBetween } from '@/services/storage/totals-selectors';

/** A `questionGoal` of 0 means that there is no goal. */
export type QuestionProgress = QuestionCounts & { questionGoal: number };

/** Unlike `getDayProgress`, it counts no streak, whose cost would grow with the history on every tap. */
export function selectQuestionProgress(state: AccountState, date: LocalDate): QuestionProgress {
  const { solved, correct, blankCount } = sumTotals(selectActivitiesBetween(state, date, date));
  const questionGoal = getGoalOn(selectGoalHistory(state), date)?.dailyQuestionsGoal ?? 0;
  return { solved, correct, blankCount, questionGoal };
}
