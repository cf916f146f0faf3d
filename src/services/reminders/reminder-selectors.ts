import { getGoalOn, isGoalMet } from '@/lib/goals';
import type { LocalDate } from '@/lib/local-date';
import { ZERO_TOTALS } from '@/lib/study-totals';
import { selectAccountPhase } from '@/services/account/account-phase';
import type { AccountState } from '@/services/storage/account-state';
import type { LocalValue } from '@/services/storage/local-value';
import { selectProfile } from '@/services/storage/record-selectors';
import { selectStudyHistory } from '@/services/storage/totals-selectors';

/** When this device last received a new reminder time. It scheduled no reminder before that instant. */
export const REMINDER_SET_AT_MS: LocalValue<number> = { name: 'reminderSetAtMs', initialValue: 0 };

/** Returns `HH:mm`, or null if the reminder is off or the account is not a student's. */
export function selectReminderTime(state: AccountState): string | null {
  return selectAccountPhase(state) === 'student' ? (selectProfile(state)?.reminderTime ?? null) : null;
}

export function selectIsGoalMetOn(state: AccountState, date: LocalDate): boolean {
  const { totalsByDate, goalHistory } = selectStudyHistory(state);
  return isGoalMet(totalsByDate.get(date) ?? ZERO_TOTALS, getGoalOn(goalHistory, date));
}
