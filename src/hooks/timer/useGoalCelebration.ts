import { focusManager } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { subscribeToForeground } from '@/hooks/subscribe-to-foreground';
import { useAccountState } from '@/hooks/useAccountState';
import { useLocalValue } from '@/hooks/useLocalValue';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import type { LocalDate } from '@/lib/local-date';
import type { LocalValue } from '@/services/storage/local-value';
import { selectEndedBlock } from '@/services/timer/timer-selectors';

const CELEBRATION_DURATION_MS = 3200;

const LAST_CELEBRATED_DATE: LocalValue<LocalDate | null> = { name: 'lastCelebratedDate', initialValue: null };

/** Returns true for a few seconds once a day, when `isGoalMet` holds and the user can see the screen. */
export function useGoalCelebration(isGoalMet: boolean): boolean {
  const { store } = useServices();
  const today = useToday();
  const lastCelebratedDate = useLocalValue(LAST_CELEBRATED_DATE);
  const isBlockSheetOpen = useAccountState(selectEndedBlock) !== null;
  const isForeground = useSyncExternalStore(subscribeToForeground, () => focusManager.isFocused());
  const [visibleDate, setVisibleDate] = useState<LocalDate | null>(null);

  const isDue = isGoalMet && lastCelebratedDate !== today && isForeground && !isBlockSheetOpen;
  if (isDue && visibleDate !== today) setVisibleDate(today);

  useEffect(() => {
    if (visibleDate === null) return undefined;
    store.setValue(LAST_CELEBRATED_DATE, visibleDate);
    const timeout = setTimeout(() => setVisibleDate(null), CELEBRATION_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [store, visibleDate]);

  return visibleDate !== null;
}
