import { useMemo } from 'react';

import { getDayProgress, type DayProgress } from '@/lib/day-progress';
import { selectStudyHistory } from '@/services/storage/totals-selectors';

import { useAccountState } from './useAccountState';
import { useToday } from './useToday';

export function useTodayProgress(): DayProgress {
  const history = useAccountState(selectStudyHistory);
  const today = useToday();
  return useMemo(() => getDayProgress(history, today), [history, today]);
}
