import { DAYS_PER_WEEK, shiftDate, type LocalDate } from '@/lib/local-date';
import type { StudyActivity } from '@/lib/study-totals';
import type { AccountState } from '@/services/storage/account-state';
import { selectActivitiesBetween } from '@/services/storage/totals-selectors';

/** Returns a new array of the activities from the Monday `weekStart` to its Sunday. */
export function selectWeekActivities(state: AccountState, weekStart: LocalDate): StudyActivity[] {
  return selectActivitiesBetween(state, weekStart, shiftDate(weekStart, DAYS_PER_WEEK - 1));
}
