import type { Translator } from '@/i18n/translator';
import { getScheduledEndMs } from '@/lib/timer/countdown';
import { getUpcomingBreak } from '@/lib/timer/timer-cycle';
import type { TimerSettings, TimerState } from '@/lib/timer/timer-state';

/** Returns the line under the digits: the state, or what comes next and when. */
export function formatTimerStatus(
  { t, formatTime, formatDuration }: Translator,
  state: TimerState,
  settings: TimerSettings,
): string {
  const { phase, pendingBreak, mode } = state;
  const upcomingBreak = getUpcomingBreak(state, settings);

  if (!phase) {
    if (pendingBreak) return t(`timer.status.breakReady.${pendingBreak}`);
    const duration = formatDuration(upcomingBreak === 'longBreak' ? settings.longBreakMin : settings.breakMin);
    return mode === 'work' ? t('timer.status.ready', { duration }) : t('timer.status.stopwatchReady');
  }

  if (phase.isPaused)
    return t(phase.accumulatedMs < phase.durationMs ? 'timer.status.paused' : 'timer.status.autoPaused');
  if (phase.kind === 'stopwatch') return t('timer.status.startedAt', { time: formatTime(phase.startedAtMs) });
  const time = formatTime(getScheduledEndMs(phase));
  return t(phase.kind === 'work' ? `timer.status.breakAt.${upcomingBreak}` : 'timer.status.focusAt', { time });
}
