import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';

import { usePhaseEndFeedback } from '@/hooks/timer/usePhaseEndFeedback';
import { useTimerState } from '@/hooks/timer/useTimerState';
import { useAccountState } from '@/hooks/useAccountState';
import { selectEndedBlock } from '@/services/timer/timer-selectors';

import { BlockLogSheet } from './BlockLogSheet';
import { GoalCelebration } from './GoalCelebration';
import { KeepAwake } from './KeepAwake';

const TIMER_PATHS = ['/student/focus', '/student/desk'];

/** What the timer shows and plays above every student screen. Mount it once. */
export function TimerHost(): ReactElement {
  const endedBlock = useAccountState(selectEndedBlock);
  const isRunning = useTimerState().phase?.isPaused === false;
  const isTimerVisible = TIMER_PATHS.includes(usePathname());
  usePhaseEndFeedback();

  return (
    <>
      {isRunning && isTimerVisible && <KeepAwake />}
      {endedBlock && <BlockLogSheet key={endedBlock.session.id} {...endedBlock} />}
      <GoalCelebration />
    </>
  );
}
