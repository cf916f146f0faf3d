import { useMemo } from 'react';

import type { FocusSession } from '@/lib/records';
import { createOvertimeCountdown } from '@/lib/timer/overtime';

import { useCountdownValue } from './useCountdownValue';
import { useTimerState } from './useTimerState';

/** Returns the whole minutes since the last block ended while its break is pending, and otherwise 0. */
export function useOvertimeMinutes({ endedAt }: FocusSession): number {
  const { pendingBreak } = useTimerState();
  const countdown = useMemo(() => pendingBreak && createOvertimeCountdown(endedAt), [pendingBreak, endedAt]);
  return useCountdownValue(countdown, (elapsedSeconds) => Math.floor(elapsedSeconds / 60));
}
