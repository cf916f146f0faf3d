import { v4 as createUuid } from 'uuid';

import type { StudyTarget } from '@/lib/records';
import { advanceTimer, compensateClockRollback } from '@/lib/timer/advance-timer';
import { applyTimerCommand, type TimerCommand } from '@/lib/timer/timer-commands';
import { getActiveBlock, type BlockIdentity, type BlockPhase } from '@/lib/timer/timer-state';
import type { TimerContext, TimerTransition } from '@/lib/timer/timer-transitions';
import type { Services } from '@/services/create-services';
import { removeFocusSession, updateSessionEntries } from '@/services/history/session-actions';
import { isSameTarget, selectLastTarget, setLastTarget } from '@/services/study/last-target';

import { selectTimerSettings, TIMER_STATE } from './timer-selectors';

function commitTransition({ records, store }: Services, { state, session }: TimerTransition): void {
  if (session) records.saveRecord('focusSessions', session.id, session.fields);
  store.setValue(TIMER_STATE, state);
}

function createBlockIdentity({ store }: Services): BlockIdentity | null {
  const target = selectLastTarget(store.getState());
  return target && { sessionId: createUuid(), target };
}

/**
 * Brings the stored timer up to the clock and returns the context that it used. It writes nothing unless a
 * deadline has passed or the clock was set back. `lastObservedMs` is the previous reading for this phase.
 */
export function reconcileTimer(services: Services, isForeground: boolean, lastObservedMs = 0): TimerContext {
  const { store, adapters } = services;
  const context = { nowMs: adapters.clock.getNowMs(), settings: selectTimerSettings(store.getState()) };
  const state = compensateClockRollback(store.getValue(TIMER_STATE), lastObservedMs, context.nowMs);
  commitTransition(
    services,
    advanceTimer(state, { ...context, isForeground, createBlockIdentity: () => createBlockIdentity(services) }),
  );
  return context;
}

export function dispatchTimerCommand(services: Services, command: TimerCommand): void {
  const context = reconcileTimer(services, true);
  commitTransition(services, applyTimerCommand(services.store.getValue(TIMER_STATE), command, context));
}

/** On a cold start a link can act before the first poll, when the stored block has long ended. */
function getReconciledBlock(services: Services): BlockPhase | null {
  reconcileTimer(services, true);
  return getActiveBlock(services.store.getValue(TIMER_STATE));
}

/**
 * Starts a block on `target` or the last target, ending any break. Returns false, and changes nothing, if a
 * block is active or the account has no subject.
 */
export function startFocusBlock(services: Services, target?: StudyTarget): boolean {
  if (getReconciledBlock(services)) return false;
  if (target) setLastTarget(services.store, target);
  const identity = createBlockIdentity(services);
  if (identity) dispatchTimerCommand(services, { type: 'startBlock', identity });
  return identity !== null;
}

/** Sets the next block's target. An active block moves to it whole, with its counted questions. */
export function changeTimerTarget(services: Services, { subjectId, topicId }: StudyTarget): void {
  const target = { subjectId, topicId };
  setLastTarget(services.store, target);
  const block = getReconciledBlock(services);
  if (!block || isSameTarget(block.target, target)) return;
  updateSessionEntries(services, block.sessionId, target);
  dispatchTimerCommand(services, { type: 'setTarget', target });
}

/** Drops the block's time and questions and ends the cycle. A block that has ended meanwhile is kept. */
export function discardBlock(services: Services, sessionId: string): void {
  if (getReconciledBlock(services)?.sessionId !== sessionId) return;
  removeFocusSession(services, sessionId);
  dispatchTimerCommand(services, { type: 'discard', sessionId });
}
