import { useState } from 'react';

import { getWeekStart, type LocalDate } from '@/lib/local-date';

/** Returns the chosen Monday and its setter. The current week rolls over with `today`; an earlier choice stays. */
export function useSelectedWeek(today: LocalDate): [LocalDate, (weekStart: LocalDate) => void] {
  const currentWeekStart = getWeekStart(today);
  const [pastWeekStart, setPastWeekStart] = useState<LocalDate | null>(null);
  return [
    pastWeekStart ?? currentWeekStart,
    (weekStart) => setPastWeekStart(weekStart < currentWeekStart ? weekStart : null),
  ];
}
