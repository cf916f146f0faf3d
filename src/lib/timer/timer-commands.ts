import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { StudyTarget } from '../records';
import { setCountdownPaused } from './countdown';
import { resetCycle, STOPWATCH_INTERVAL_MS } from './timer-cycle';
import {
  getActiveBlock,
  getCurrentKind,
  isBreakKind,
  isTimerReady,
  type BlockIdentity,
  type BlockKind,
  type TimerPhase,
  type TimerState,
} from './timer-state';
import {
  endBlock,
  endBreak,
  enterBreak,
  startBlock,
  startBreak,
  type TimerContext,
  type TimerTransition,
} from './timer-transitions';

export const EXTENSION_MINUTES = 5;
const EXTENSION_MS = EXTENSION_MINUTES * millisecondsInMinute;
const MAX_EXTENDED_DURATION_MS = 4 * millisecondsInHour;

export type TimerCommand =
  | { type: 'startBlock'; identity: BlockIdentity }
  | { type: 'setTarget'; target: StudyTarget }
  | { type: 'setMode'; mode: BlockKind }
  | { type: 'discard' | 'closeLog'; sessionId: string }
  | { type: 'startBreak' | 'pause' | 'resume' | 'extend' | 'skip' | 'stop' };

export function canExtendPhase({ kind, durationMs }: TimerPhase): boolean {
  return kind !== 'stopwatch' && durationMs + EXTENSION_MS <= MAX_EXTENDED_DURATION_MS;
}

function extendPhase(phase: TimerPhase): TimerPhase {
  return { ...phase, durationMs: phase.durationMs + EXTENSION_MS };
}

function resumePhase(phase: TimerPhase, nowMs: number): TimerPhase {
  const isAutoPaused = phase.kind === 'stopwatch' && phase.accumulatedMs === phase.durationMs;
  const durationMs = phase.durationMs + (isAutoPaused ? STOPWATCH_INTERVAL_MS : 0);
  return { ...setCountdownPaused(phase, false, nowMs), durationMs };
}

function stopCycle(state: TimerState, nowMs: number): TimerTransition {
  const block = getActiveBlock(state);
  return block ? endBlock(block, 'endedEarly', nowMs, resetCycle(state)) : { state: resetCycle(state) };
}

function skipPhase(state: TimerState, context: TimerContext): TimerTransition {
  const block = getActiveBlock(state);
  if (block?.kind === 'work') {
    return endBlock(block, 'endedEarly', context.nowMs, enterBreak(state, 'shortBreak', context));
  }
  return { state: isBreakKind(getCurrentKind(state)) ? endBreak(state, context.nowMs) : state };
}

/**
 * Applies a user's command to `state`, which `advanceTimer` must have brought up to `context.nowMs`.
 * A command that does not apply, such as a second `startBlock`, returns `state` itself.
 */
export function applyTimerCommand(state: TimerState, command: TimerCommand, context: TimerContext): TimerTransition {
  const { phase, pendingBreak, pendingLog } = state;
  const { nowMs } = context;
  const block = getActiveBlock(state);

  switch (command.type) {
    case 'startBlock':
      return { state: block ? state : startBlock(state, command.identity, context) };
    case 'startBreak':
      return { state: pendingBreak ? startBreak(state, pendingBreak, context) : state };
    case 'pause':
      return { state: phase && !phase.isPaused ? { ...state, phase: setCountdownPaused(phase, true, nowMs) } : state };
    case 'resume':
      return { state: phase?.isPaused ? { ...state, phase: resumePhase(phase, nowMs) } : state };
    case 'extend':
      return { state: phase && canExtendPhase(phase) ? { ...state, phase: extendPhase(phase) } : state };
    case 'skip':
      return skipPhase(state, context);
    case 'stop':
      return stopCycle(state, nowMs);
    case 'discard':
      return { state: block?.sessionId === command.sessionId ? resetCycle(state) : state };
    case 'setTarget':
      return { state: block ? { ...state, phase: { ...block, target: command.target } } : state };
    case 'setMode':
      return { state: isTimerReady(state) ? { ...state, mode: command.mode } : state };
    case 'closeLog':
      return { state: pendingLog?.sessionId === command.sessionId ? { ...state, pendingLog: null } : state };
  }
}
