import { joinDetails } from '@/lib/join-details';
import { INACTIVITY_TIMEOUT_MS } from '@/lib/timer/advance-timer';
import { getScheduledEndMs } from '@/lib/timer/countdown';
import type { TimerPhase } from '@/lib/timer/timer-state';
import { getTimerReading, type LiveTimerContent } from '@/lib/widgets/live-timer-content';
import { selectRecord } from '@/services/storage/record-selectors';
import { selectTimerSettings, selectTimerState } from '@/services/timer/timer-selectors';
import { THEMES } from '@/theme/themes';
import { getTimerAppearance } from '@/theme/timer-appearance';

import { WIDGET_LINKS } from './widget-links';
import type { WidgetSource } from './widget-source';

function buildTitles({ state, t }: WidgetSource, phase: TimerPhase): Pick<LiveTimerContent, 'title' | 'subtitle'> {
  const kindName = t(`timer.kinds.${phase.kind}`);
  const pausedText = phase.isPaused ? t('timer.status.paused') : null;
  if (!('target' in phase)) return { title: kindName, subtitle: pausedText ?? t('widgets.timer.breakSubtitle') };

  const total = selectTimerSettings(state).blocksPerLongBreak;
  const position = Math.min(selectTimerState(state).completedBlockCount + 1, total);
  return {
    title: selectRecord(state, 'subjects', phase.target.subjectId)?.name ?? t('common.appName'),
    subtitle: joinDetails([pausedText ?? kindName, phase.kind === 'work' && t('timer.position', { position, total })]),
  };
}

export function buildLiveTimerContent(source: WidgetSource, phase: TimerPhase): LiveTimerContent {
  const { state, t, theme } = source;
  const { color, pose } = getTimerAppearance({ ...selectTimerState(state), phase });
  const { kind, isPaused, changedAtMs } = phase;
  const endsAtMs = getScheduledEndMs(phase);
  const interval = { startsAtMs: endsAtMs - phase.durationMs, endsAtMs, isCountdown: kind !== 'stopwatch' };
  const pausedReading = isPaused ? getTimerReading(interval, changedAtMs) : null;
  return {
    ...buildTitles(source, phase),
    ...interval,
    expiredText: t(`widgets.timer.expired.${isPaused ? 'paused' : kind}`),
    expiresAtMs: isPaused ? changedAtMs + INACTIVITY_TIMEOUT_MS : endsAtMs,
    pausedTimeText: pausedReading?.timeText ?? null,
    pausedRatio: pausedReading?.ratio ?? null,
    mascotPose: pose,
    surfaceColor: theme.colors.surface,
    textColor: theme.colors.text,
    subduedColor: theme.colors.textSubdued,
    accentColor: theme.colors[color],
    islandColor: THEMES.neon.colors[color],
    channelName: t('widgets.timer.channelName'),
    url: WIDGET_LINKS.timer,
  };
}
