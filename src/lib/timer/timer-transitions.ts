import { toLocalDate } from '../local-date';
import type { FieldsOf } from '../records';
import { createCountdown, getElapsedSeconds } from './countdown';
import { getPhaseDurationMs, resetCycle } from './timer-cycle';
import {
  getCurrentKind,
  type BlockEndReason,
  type BlockIdentity,
  type BlockPhase,
  type BreakKind,
  type TimerSettings,
  type TimerState,
} from './timer-state';

export type TimerContext = { nowMs: number; settings: TimerSettings };

/** The caller stores `session` before `state`, so that a crash between the two writes loses no time. */
export type TimerTransition = { state: TimerState; session?: { id: string; fields: FieldsOf<'focusSessions'> } };

/** Ends the active or pending break. A long break also ends the cycle. */
export function endBreak(state: TimerState, endedAtMs: number): TimerState {
  if (getCurrentKind(state) === 'longBreak') return resetCycle(state);
  return { ...state, phase: null, pendingBreak: null, idleSinceMs: endedAtMs };
}

export function startBlock(state: TimerState, identity: BlockIdentity, { nowMs, settings }: TimerContext): TimerState {
  const countdown = createCountdown(getPhaseDurationMs(state.mode, settings), nowMs);
  return { ...endBreak(state, nowMs), phase: { ...countdown, ...identity, kind: state.mode }, idleSinceMs: null };
}

export function startBreak(state: TimerState, kind: BreakKind, { nowMs, settings }: TimerContext): TimerState {
  const countdown = createCountdown(getPhaseDurationMs(kind, settings), nowMs);
  return { ...state, phase: { ...countdown, kind }, pendingBreak: null, idleSinceMs: null };
}

/** Starts the break if `autoStartBreak` is set, and otherwise leaves it pending. */
export function enterBreak(state: TimerState, kind: BreakKind, context: TimerContext): TimerState {
  if (context.settings.autoStartBreak) return startBreak(state, kind, context);
  return { ...state, phase: null, pendingBreak: kind, idleSinceMs: context.nowMs };
}

/** Returns the transition to `nextState` that stores `block` as a session and requests its sheet. */
export function endBlock(
  block: BlockPhase,
  reason: BlockEndReason,
  endedAtMs: number,
  nextState: TimerState,
): TimerTransition {
  const workSeconds = getElapsedSeconds(block, endedAtMs);
  const isFullBlock = block.kind === 'work' && workSeconds * 1000 === block.durationMs;
  return {
    state: { ...nextState, pendingLog: { sessionId: block.sessionId, reason } },
    session: {
      id: block.sessionId,
      fields: {
        ...block.target,
        startedAt: new Date(block.startedAtMs).toISOString(),
        endedAt: new Date(endedAtMs).toISOString(),
        localDate: toLocalDate(endedAtMs),
        workSeconds,
        completedBlocks: isFullBlock ? 1 : 0,
        state: reason === 'abandoned' ? 'abandoned' : 'completed',
        source: block.kind === 'work' ? 'timer' : 'stopwatch',
        note: '',
      },
    },
  };
}
