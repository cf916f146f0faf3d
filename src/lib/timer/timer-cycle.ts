import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import {
  INITIAL_TIMER_STATE,
  type BreakKind,
  type PhaseKind,
  type TimerSettings,
  type TimerState,
} from './timer-state';

/** A stopwatch pauses itself each time it has run this long. */
export const STOPWATCH_INTERVAL_MS = 4 * millisecondsInHour;

export function getPhaseDurationMs(kind: PhaseKind, { workMin, breakMin, longBreakMin }: TimerSettings): number {
  if (kind === 'stopwatch') return STOPWATCH_INTERVAL_MS;
  return { work: workMin, shortBreak: breakMin, longBreak: longBreakMin }[kind] * millisecondsInMinute;
}

/** Returns the break that follows if the current block runs to its end. */
export function getUpcomingBreak({ completedBlockCount }: TimerState, settings: TimerSettings): BreakKind {
  return completedBlockCount + 1 >= settings.blocksPerLongBreak ? 'longBreak' : 'shortBreak';
}

export function resetCycle({ mode, pendingLog }: TimerState): TimerState {
  return { ...INITIAL_TIMER_STATE, mode, pendingLog };
}
