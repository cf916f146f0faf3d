import { useWatch } from 'react-hook-form';

import type { DailyGoal } from '@/lib/goals';
import { parseWholeNumber } from '@/lib/parse-input';

import type { GoalForm } from './useGoalForm';

/** Returns the unvalidated numbers in `form`, for previews. Text that is not a whole number counts as 0. */
export function useTypedGoal({ control }: GoalForm): DailyGoal {
  const [minutesText, questionsText] = useWatch({ control, name: ['dailyMinutesGoal', 'dailyQuestionsGoal'] });
  return {
    dailyMinutesGoal: parseWholeNumber(minutesText) ?? 0,
    dailyQuestionsGoal: parseWholeNumber(questionsText) ?? 0,
  };
}
