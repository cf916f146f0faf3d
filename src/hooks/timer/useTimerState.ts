import { useLocalValue } from '@/hooks/useLocalValue';
import type { TimerState } from '@/lib/timer/timer-state';
import { TIMER_STATE } from '@/services/timer/timer-selectors';

/** Re-renders on a state change, never on a tick. */
export function useTimerState(): TimerState {
  return useLocalValue(TIMER_STATE);
}
