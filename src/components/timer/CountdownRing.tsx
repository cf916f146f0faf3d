import { secondsInHour } from 'date-fns/constants';
import type { ReactElement, ReactNode } from 'react';

import { ProgressRing } from '@/components/ui/charts/ProgressRing';
import { useCountdownValue } from '@/hooks/timer/useCountdownValue';
import { useTimerState } from '@/hooks/timer/useTimerState';
import { useTheme } from '@/hooks/useTheme';
import { getCurrentKind } from '@/lib/timer/timer-state';
import { getTimerAppearance } from '@/theme/timer-appearance';

/** The ring moves a degree at a time, so that its SVG is not redrawn every second. */
const STEP_COUNT = 360;

type Props = { size: number; children: ReactNode };

/** Empties as a countdown runs; for a stopwatch it is full at each whole hour. */
export function CountdownRing({ size, children }: Props): ReactElement {
  const { gradients } = useTheme();
  const state = useTimerState();

  function getProgress(elapsedSeconds: number): number {
    if (getCurrentKind(state) === 'stopwatch') return (((elapsedSeconds - 1) % secondsInHour) + 1) / secondsInHour;
    return state.phase ? 1 - (elapsedSeconds * 1000) / state.phase.durationMs : 1;
  }

  const step = useCountdownValue(state.phase, (elapsedSeconds) => Math.ceil(getProgress(elapsedSeconds) * STEP_COUNT));

  return (
    <ProgressRing
      progress={step / STEP_COUNT}
      size={size}
      strokeWidth={size * 0.06}
      gradient={gradients[getTimerAppearance(state).gradientName]}
    >
      {children}
    </ProgressRing>
  );
}
