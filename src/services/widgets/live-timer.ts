import type { LiveTimerContent } from '@/lib/widgets/live-timer-content';

/** The timer on the Lock Screen: a Live Activity on iOS, an ongoing notification on Android. Calls must not overlap. */
export type LiveTimer = {
  /** Shows the timer or replaces its content. */
  showTimer: (content: LiveTimerContent) => Promise<void>;
  hideTimer: () => Promise<void>;
};
