import { useMemo } from 'react';

import { useAccountState } from '@/hooks/useAccountState';
import { DAYS_PER_WEEK, shiftDate, type LocalDate } from '@/lib/local-date';
import type { WeekActivities } from '@/lib/stats/week-stats';
import { selectWeekActivities } from '@/services/stats/week-selectors';

export function useWeekActivities(weekStart: LocalDate): WeekActivities {
  const previousWeekStart = shiftDate(weekStart, -DAYS_PER_WEEK);
  const activities = useAccountState((state) => selectWeekActivities(state, weekStart));
  const previousActivities = useAccountState((state) => selectWeekActivities(state, previousWeekStart));
  return useMemo(() => ({ weekStart, activities, previousActivities }), [weekStart, activities, previousActivities]);
}
