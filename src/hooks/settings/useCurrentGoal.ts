import { useAccountState } from '@/hooks/useAccountState';
import { useToday } from '@/hooks/useToday';
import { getGoalOn, type DailyGoal } from '@/lib/goals';
import { selectGoalHistory } from '@/services/storage/record-selectors';

export function useCurrentGoal(): DailyGoal | null {
  return getGoalOn(useAccountState(selectGoalHistory), useToday());
}
