import { addMinutes, endOfDay } from 'date-fns';

import type { FocusSession } from '../records';
import { createCountdown, getElapsedSeconds, type Countdown } from './countdown';

type SessionLength = Pick<FocusSession, 'endedAt' | 'workSeconds'>;

/** Counts from `endedAt` and stops before midnight, so that overtime never moves a session to another date. */
export function createOvertimeCountdown(endedAt: string): Countdown {
  const endedAtMs = Date.parse(endedAt);
  return createCountdown(endOfDay(endedAtMs).getTime() - endedAtMs, endedAtMs);
}

/** Extends a session by the whole minutes from its end to `nowMs`. */
export function addOvertime({ endedAt, workSeconds }: SessionLength, nowMs: number): SessionLength {
  const minutes = Math.floor(getElapsedSeconds(createOvertimeCountdown(endedAt), nowMs) / 60);
  return { endedAt: addMinutes(endedAt, minutes).toISOString(), workSeconds: workSeconds + minutes * 60 };
}
