import { getGoalOn, isGoalMet } from '@/lib/goals';
import type { LocalDate } from '@/lib/local-date';
import { ZERO_TOTALS } from '@/lib/study-totals';
import { selectAccountPhase } from '@/services/account/account-phase';
import type { AccountState } from '@/services/storage/account-state';
import { selectProfile } from '@/services/storage/record-selectors';
import { selectStudyHistory } from '@/services/storage/totals-selectors';

/** Returns `HH:mm`, or null if the reminder is off or the account is not a student's. */
export function selectReminderTime(state: AccountState): string | null {
  return selectAccountPhase(state) === 'student' ? (selectProfile(state)?.reminderTime ?? null) : null;
}

export function selectIsGoalMetOn(state: AccountState, date: LocalDate): boolean {
  const { totalsByDate, goalHistory } = selectStudyHistory(state);
  return isGoalMet(totalsByDate.get(date) ?? ZERO_TOTALS, getGoalOn(goalHistory, date));
}
