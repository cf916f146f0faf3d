import { millisecondsInHour } from 'date-fns/constants';

import { getScheduledEndMs, setCountdownPaused } from './countdown';
import { getUpcomingBreak, resetCycle } from './timer-cycle';
import { getActiveBlock, type BlockIdentity, type BlockPhase, type TimerState } from './timer-state';
import {
  endBlock,
  endBreak,
  enterBreak,
  startBlock,
  type TimerContext,
  type TimerTransition,
} from './timer-transitions';

/** A longer pause abandons its block; a longer pause or idle time ends the cycle. */
export const INACTIVITY_TIMEOUT_MS = 2 * millisecondsInHour;

/** The API's limit of `workSeconds`. */
const MAX_STOPWATCH_MS = 12 * millisecondsInHour;

/** An end that is detected later than this happened while the app was suspended. */
const MAX_DETECTION_DELAY_MS = 2500;

export type AdvanceContext = TimerContext & {
  isForeground: boolean;
  /** Called only to auto-start a block. Returns null when the account has no subject. */
  createBlockIdentity: () => BlockIdentity | null;
};

/** Returns whether a phase that ends at `endMs` has just run out with the app open. */
export function isEndObserved(
  endMs: number,
  { nowMs, isForeground }: Pick<AdvanceContext, 'nowMs' | 'isForeground'>,
): boolean {
  return isForeground && nowMs >= endMs && nowMs - endMs <= MAX_DETECTION_DELAY_MS;
}

function completeBlock(state: TimerState, block: BlockPhase, context: AdvanceContext): TimerTransition {
  const { settings } = context;
  const endedAtMs = getScheduledEndMs(block);
  const reason = isEndObserved(endedAtMs, context) ? 'completed' : 'completedInBackground';
  if (block.kind === 'work') {
    const breakState = enterBreak(state, getUpcomingBreak(state, settings), { nowMs: endedAtMs, settings });
    return endBlock(block, reason, endedAtMs, { ...breakState, completedBlockCount: state.completedBlockCount + 1 });
  }
  if (block.durationMs >= MAX_STOPWATCH_MS) return endBlock(block, reason, endedAtMs, resetCycle(state));
  return { state: { ...state, phase: setCountdownPaused(block, true, endedAtMs) } };
}

function completeBreak(state: TimerState, endedAtMs: number, context: AdvanceContext): TimerState {
  // The screen stays awake, so without this check a phone left on the desk would log blocks indefinitely.
  const isCycleUnattended = state.phase?.kind === 'longBreak' && state.pendingLog !== null;
  const shouldAutoStart = context.settings.autoStartWork && isEndObserved(endedAtMs, context) && !isCycleUnattended;
  const identity = shouldAutoStart ? context.createBlockIdentity() : null;
  return identity ? startBlock(state, identity, context) : endBreak(state, endedAtMs);
}

function applyNextDeadline(state: TimerState, context: AdvanceContext): TimerTransition {
  const { phase } = state;
  const block = getActiveBlock(state);
  if (phase && !phase.isPaused) {
    const scheduledEndMs = getScheduledEndMs(phase);
    if (context.nowMs < scheduledEndMs) return { state };
    return block ? completeBlock(state, block, context) : { state: completeBreak(state, scheduledEndMs, context) };
  }

  const inactiveSinceMs = phase?.changedAtMs ?? state.idleSinceMs;
  if (inactiveSinceMs === null || context.nowMs - inactiveSinceMs <= INACTIVITY_TIMEOUT_MS) return { state };
  return block ? endBlock(block, 'abandoned', inactiveSinceMs, resetCycle(state)) : { state: resetCycle(state) };
}

/**
 * Applies every deadline up to `context.nowMs`; returns `state` itself if none has passed. At most one
 * block ends, because an auto-started block starts at `nowMs`.
 */
export function advanceTimer(state: TimerState, context: AdvanceContext): TimerTransition {
  const transition = applyNextDeadline(state, context);
  return transition.state === state ? transition : { ...transition, ...advanceTimer(transition.state, context) };
}

/**
 * If the clock was set back, shifts the phase's timestamps with it, so that the countdown continues from
 * its value at `lastObservedMs` instead of stalling until the clock catches up.
 */
export function compensateClockRollback(state: TimerState, lastObservedMs: number, nowMs: number): TimerState {
  const { phase } = state;
  const rollbackMs = phase ? Math.max(lastObservedMs, phase.changedAtMs) - nowMs : 0;
  if (!phase || rollbackMs <= 0) return state;
  return {
    ...state,
    phase: { ...phase, startedAtMs: phase.startedAtMs - rollbackMs, changedAtMs: phase.changedAtMs - rollbackMs },
  };
}
