/** Time derives from these timestamps, so a countdown needs no ticks to stay correct. */
export type Countdown = {
  startedAtMs: number;
  durationMs: number;
  isPaused: boolean;
  /** The time of the last start, pause or resume. */
  changedAtMs: number;
  /** The running time up to `changedAtMs`. */
  accumulatedMs: number;
};

export function createCountdown(durationMs: number, nowMs: number): Countdown {
  return { startedAtMs: nowMs, durationMs, isPaused: false, changedAtMs: nowMs, accumulatedMs: 0 };
}

/** Returns the running time at `nowMs`, within `accumulatedMs`..`durationMs`. */
export function getElapsedMs({ isPaused, changedAtMs, accumulatedMs, durationMs }: Countdown, nowMs: number): number {
  const runningMs = isPaused ? 0 : Math.max(0, nowMs - changedAtMs);
  return Math.min(durationMs, accumulatedMs + runningMs);
}

export function getElapsedSeconds(countdown: Countdown, nowMs: number): number {
  return Math.floor(getElapsedMs(countdown, nowMs) / 1000);
}

/** Returns when `countdown` reaches zero, provided that it runs from `changedAtMs` on. */
export function getScheduledEndMs({ changedAtMs, durationMs, accumulatedMs }: Countdown): number {
  return changedAtMs + durationMs - accumulatedMs;
}

export function setCountdownPaused<Phase extends Countdown>(phase: Phase, isPaused: boolean, nowMs: number): Phase {
  return { ...phase, isPaused, changedAtMs: nowMs, accumulatedMs: getElapsedMs(phase, nowMs) };
}

/** Returns `MM:SS`, or `H:MM:SS` from 100 minutes on, so that the longest block reads `90:00`. */
export function formatClockDigits(totalSeconds: number): string {
  const padDigits = (value: number): string => String(value).padStart(2, '0');
  const totalMinutes = Math.floor(totalSeconds / 60);
  const seconds = padDigits(totalSeconds % 60);
  if (totalMinutes < 100) return `${padDigits(totalMinutes)}:${seconds}`;
  return `${Math.floor(totalMinutes / 60)}:${padDigits(totalMinutes % 60)}:${seconds}`;
}
