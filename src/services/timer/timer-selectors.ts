import { DEFAULT_PROFILE } from '@/lib/profile';
import type { FocusSession, StudyTarget } from '@/lib/records';
import { getScheduledEndMs } from '@/lib/timer/countdown';
import {
  getActiveBlock,
  INITIAL_TIMER_STATE,
  type BlockEndReason,
  type PhaseKind,
  type TimerSettings,
  type TimerState,
} from '@/lib/timer/timer-state';
import type { AccountState } from '@/services/storage/account-state';
import { readLocalValue, type LocalValue } from '@/services/storage/local-value';
import { selectProfile, selectRecord } from '@/services/storage/record-selectors';
import { selectLastTarget } from '@/services/study/last-target';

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

export type EndedBlock = { session: FocusSession; reason: BlockEndReason };

/** Returns the block whose sheet is unanswered, unless its session was deleted since. */
export function selectEndedBlock(state: AccountState): EndedBlock | null {
  const { pendingLog } = selectTimerState(state);
  const session = selectRecord(state, 'focusSessions', pendingLog?.sessionId ?? null);
  return pendingLog && session?.deletedAt === null ? { session, reason: pendingLog.reason } : null;
}

/** Returns the target of the active block or, between blocks, of the next one. */
export function selectTimerTarget(state: AccountState): StudyTarget | null {
  return getActiveBlock(selectTimerState(state))?.target ?? selectLastTarget(state);
}
