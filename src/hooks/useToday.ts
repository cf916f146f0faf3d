import { useStore } from 'zustand';

import type { LocalDate } from '@/lib/local-date';

import { useServices } from './useServices';

/** Returns the local date and re-renders when it changes. */
export function useToday(): LocalDate {
  return useStore(useServices().today);
}
