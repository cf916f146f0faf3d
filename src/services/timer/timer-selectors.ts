import { DEFAULT_PROFILE } from '@/lib/profile';
import type { StudyTarget } from '@/lib/records';
import { getScheduledEndMs } from '@/lib/timer/countdown';
import {
  getActiveBlock,
  INITIAL_TIMER_STATE,
  type PhaseKind,
  type TimerSettings,
  type TimerState,
} from '@/lib/timer/timer-state';
import type { AccountState } from '@/services/storage/account-state';
import { readLocalValue, type LocalValue } from '@/services/storage/local-value';
import { selectProfile } from '@/services/storage/record-selectors';

export const TIMER_STATE: LocalValue<TimerState> = { name: 'timer', initialValue: INITIAL_TIMER_STATE };

export function selectTimerState(state: AccountState): TimerState {
  return readLocalValue(state.values, TIMER_STATE);
}

export function selectTimerSettings(state: AccountState): TimerSettings {
  return selectProfile(state) ?? DEFAULT_PROFILE;
}

export type ActivePhase = {
  kind: PhaseKind;
  /** Null during a break. */
  target: StudyTarget | null;
  /** For a stopwatch, the running time at which it pauses itself. */
  durationMs: number;
} & ({ isPaused: false; endsAtMs: number } | { isPaused: true; elapsedMs: number });

/** Describes the running or paused phase in a new object that does not depend on the current time. */
export function selectActivePhase(state: AccountState): ActivePhase | null {
  const timerState = selectTimerState(state);
  const { phase } = timerState;
  if (!phase) return null;
  const details = {
    kind: phase.kind,
    durationMs: phase.durationMs,
    target: getActiveBlock(timerState)?.target ?? null,
  };
  return phase.isPaused
    ? { ...details, isPaused: true, elapsedMs: phase.accumulatedMs }
    : { ...details, isPaused: false, endsAtMs: getScheduledEndMs(phase) };
}
