import { useCountdownValue } from '@/hooks/timer/useCountdownValue';
import { createCountdown } from '@/lib/timer/countdown';
import { getPhaseDurationMs } from '@/lib/timer/timer-cycle';
import type { TimerPhase } from '@/lib/timer/timer-state';
import { getTimerReading, type LiveTimerContent } from '@/lib/widgets/live-timer-content';
import { selectLastTarget } from '@/services/study/last-target';
import { selectTimerSettings, selectTimerState } from '@/services/timer/timer-selectors';
import { buildLiveTimerContent } from '@/services/widgets/build-timer-content';
import type { WidgetSource } from '@/services/widgets/widget-source';

import { useWidgetSource } from './useWidgetSource';

function createUnstartedBlock({ state, nowMs }: WidgetSource): TimerPhase {
  return {
    ...createCountdown(getPhaseDurationMs('work', selectTimerSettings(state)), nowMs),
    kind: 'work',
    sessionId: '',
    target: selectLastTarget(state) ?? { subjectId: '', topicId: null },
  };
}

/** Returns the Lock Screen timer as it is now or, while the timer is idle, as the next block would start. */
export function useTimerPreview(): { content: LiveTimerContent; timeText: string; ratio: number; label: string } {
  const source = useWidgetSource();
  const { phase } = selectTimerState(source.state);
  const elapsedSeconds = useCountdownValue(phase, (seconds) => seconds);
  const content = buildLiveTimerContent(source, phase ?? createUnstartedBlock(source));
  const reading = getTimerReading(content, content.startsAtMs + elapsedSeconds * 1000);
  return { content, ...reading, label: [content.title, content.subtitle, reading.timeText].join(', ') };
}
