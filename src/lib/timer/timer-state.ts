import type { ProfileFields } from '../profile';
import type { StudyTarget } from '../records';
import type { Countdown } from './countdown';

export type TimerSettings = Pick<
  ProfileFields,
  'workMin' | 'breakMin' | 'longBreakMin' | 'blocksPerLongBreak' | 'autoStartBreak' | 'autoStartWork'
>;

export type BlockKind = 'work' | 'stopwatch';
export type BreakKind = 'shortBreak' | 'longBreak';
export type PhaseKind = BlockKind | BreakKind;

/** `sessionId` is assigned at the start, so that ending a block twice stores one session. */
export type BlockIdentity = { sessionId: string; target: StudyTarget };

export type BlockPhase = Countdown & BlockIdentity & { kind: BlockKind };
export type TimerPhase = BlockPhase | (Countdown & { kind: BreakKind });

export type BlockEndReason = 'completed' | 'completedInBackground' | 'endedEarly' | 'abandoned';

/** A stored session whose end-of-block sheet is unanswered. */
export type PendingLog = { sessionId: string; reason: BlockEndReason };

export type TimerState = {
  /** The kind of the next block. */
  mode: BlockKind;
  /** Running or paused; null while the timer is idle. */
  phase: TimerPhase | null;
  /** The break that is due but not started. */
  pendingBreak: BreakKind | null;
  pendingLog: PendingLog | null;
  /** Full blocks since the last long break. */
  completedBlockCount: number;
  /** When the last phase ended; null while a phase is active or no cycle is under way. */
  idleSinceMs: number | null;
};

export const INITIAL_TIMER_STATE: TimerState = {
  mode: 'work',
  phase: null,
  pendingBreak: null,
  pendingLog: null,
  completedBlockCount: 0,
  idleSinceMs: null,
};

export function isBreakKind(kind: PhaseKind): kind is BreakKind {
  return kind === 'shortBreak' || kind === 'longBreak';
}

/** Returns the running or paused block; null during a break and while idle. */
export function getActiveBlock({ phase }: TimerState): BlockPhase | null {
  return phase !== null && 'sessionId' in phase ? phase : null;
}

/** Returns the kind of the active phase or, while idle, of the phase that starts next. */
export function getCurrentKind({ phase, pendingBreak, mode }: TimerState): PhaseKind {
  return phase?.kind ?? pendingBreak ?? mode;
}

/** Returns whether nothing runs and no break is due. */
export function isTimerReady({ phase, pendingBreak }: TimerState): boolean {
  return phase === null && pendingBreak === null;
}
