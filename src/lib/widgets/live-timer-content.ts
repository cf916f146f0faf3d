import { formatClockDigits } from '../timer/countdown';
import type { HexColor } from './snapshot-types';

/**
 * The timer as the system draws it. It holds timestamps, so it changes with a command and not with time.
 * `LiveTimerAttributes.ContentState` mirrors it in Swift; a test compares their fields.
 */
export type LiveTimerContent = {
  title: string;
  subtitle: string;
  /** From `expiresAtMs` on, iOS shows it in place of `subtitle`. Android removes the notification instead. */
  expiredText: string;
  /** The start, moved later by the time spent paused. */
  startsAtMs: number;
  endsAtMs: number;
  /** When the phase is over unless the user acts: its end, or the timeout of its pause. */
  expiresAtMs: number;
  isCountdown: boolean;
  pausedTimeText: string | null;
  pausedRatio: number | null;
  mascotPose: TimerPose;
  surfaceColor: HexColor;
  textColor: HexColor;
  subduedColor: HexColor;
  accentColor: HexColor;
  /** The accent on the Dynamic Island, which is always black. */
  islandColor: HexColor;
  /** The name of the Android notification channel. */
  channelName: string;
  url: string;
};

/** Each has an image in assets/widgets. */
type TimerPose = 'idle' | 'focus' | 'break' | 'success';

/** Returns the clock text and the remaining share of the phase at `nowMs`. */
export function getTimerReading(
  { startsAtMs, endsAtMs, isCountdown }: Pick<LiveTimerContent, 'startsAtMs' | 'endsAtMs' | 'isCountdown'>,
  nowMs: number,
): { timeText: string; ratio: number } {
  const durationMs = endsAtMs - startsAtMs;
  const remainingMs = Math.min(durationMs, Math.max(0, endsAtMs - nowMs));
  const seconds = isCountdown ? Math.ceil(remainingMs / 1000) : Math.floor((durationMs - remainingMs) / 1000);
  return { timeText: formatClockDigits(seconds), ratio: remainingMs / durationMs };
}
