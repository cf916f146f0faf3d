import { useMemo } from 'react';

import { useAccountState } from '@/hooks/useAccountState';
import { useToday } from '@/hooks/useToday';
import { createDueCountSelector } from '@/services/decks/deck-selectors';

/** Returns the number of cards that are due today in all decks. */
export function useDueCount(): number {
  const today = useToday();
  return useAccountState(useMemo(() => createDueCountSelector(today), [today]));
}
