import { focusManager } from '@tanstack/react-query';
import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { joinDetails } from '@/lib/join-details';
import { getTimerReading } from '@/lib/widgets/live-timer-content';
import { formatMetric } from '@/lib/widgets/snapshot-content';
import type { TapOutcome } from '@/lib/widgets/snapshot-types';

import type { Preview } from '../preview/preview-api';
import { SnapshotPreview } from './SnapshotPreview';
import { useClockTime } from './useClockTime';

export function WidgetsSection({ standIns: { widgets, liveTimer, clock }, openRoute }: Preview): ReactElement | null {
  const { snapshot, platform } = useStore(widgets.state);
  const { content } = useStore(liveTimer.state);
  const nowMs = useClockTime(clock);
  if (!snapshot) return null;

  function tapCounter(outcome: TapOutcome): void {
    widgets.simulateTap(outcome, clock.getNowMs());
    // The app imports queued taps when it returns to the foreground.
    focusManager.onFocus();
  }

  const timeText = content && (content.pausedTimeText ?? getTimerReading(content, nowMs).timeText);
  return (
    <section aria-label="Widgets">
      <h2>Widget snapshot of {format(snapshot.updatedAt, 'HH:mm:ss')}</h2>
      <SnapshotPreview snapshot={snapshot} nowMs={nowMs} />
      {snapshot.entries.map(({ startsAtMs, minutes, questions, streak }) => (
        <p key={startsAtMs}>
          <strong>From {format(startsAtMs, 'EEE HH:mm')}</strong>
          <br />
          {joinDetails([formatMetric(minutes), formatMetric(questions), streak.label])}
        </p>
      ))}
      <p>
        <strong>Lock Screen timer</strong>
        <br />
        {content ? joinDetails([content.title, content.subtitle, timeText]) : 'Hidden'}
      </p>
      <div className="buttons">
        <button disabled={!snapshot.counter} onClick={() => tapCounter('correct')}>
          Tap Correct
        </button>
        <button disabled={!snapshot.counter} onClick={() => tapCounter('wrong')}>
          Tap Wrong
        </button>
      </div>
      <div className="buttons">
        <button aria-pressed={platform === 'ios'} onClick={() => widgets.state.setState({ platform: 'ios' })}>
          iOS
        </button>
        <button aria-pressed={platform === 'android'} onClick={() => widgets.state.setState({ platform: 'android' })}>
          Android
        </button>
        <button onClick={() => openRoute('/settings/widgets')}>Open previews</button>
      </div>
    </section>
  );
}
