import { useMemo } from 'react';

import type { FocusSession } from '@/lib/records';
import { createOvertimeCountdown } from '@/lib/timer/overtime';

import { useCountdownValue } from './useCountdownValue';
import { useTimerState } from './useTimerState';

/** Returns the whole minutes since `endedAt` while this session's break is pending, and otherwise 0. */
export function useOvertimeMinutes({ id, endedAt }: FocusSession): number {
  const { pendingBreak, pendingLog } = useTimerState();
  const isBreakPending = pendingBreak !== null && pendingLog?.sessionId === id;
  const countdown = useMemo(
    () => (isBreakPending ? createOvertimeCountdown(endedAt) : null),
    [isBreakPending, endedAt],
  );
  return useCountdownValue(countdown, (elapsedSeconds) => Math.floor(elapsedSeconds / 60));
}
