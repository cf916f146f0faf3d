import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';

import { usePhaseEndFeedback } from '@/hooks/timer/usePhaseEndFeedback';
import { useTimerState } from '@/hooks/timer/useTimerState';
import { useAccountState } from '@/hooks/useAccountState';
import { selectEndedBlock } from '@/services/timer/timer-selectors';

import { BlockLogSheet } from './BlockLogSheet';
import { DeskTheme } from './DeskTheme';
import { GoalCelebration } from './GoalCelebration';
import { KeepAwake } from './KeepAwake';

/** What the timer shows and plays above every student screen. Mount it once. */
export function TimerHost(): ReactElement {
  const endedBlock = useAccountState(selectEndedBlock);
  const { phase, idleSinceMs } = useTimerState();
  const pathname = usePathname();
  const isDeskMode = pathname === '/student/desk';
  const isTimerVisible = isDeskMode || pathname === '/student/focus';
  // Desk mode also stays on between phases, so that a cycle needs no unlocking. The inactivity timeout ends that.
  const shouldKeepAwake = phase ? isTimerVisible && !phase.isPaused : isDeskMode && idleSinceMs !== null;
  const sheet = endedBlock && <BlockLogSheet key={endedBlock.session.id} {...endedBlock} />;
  usePhaseEndFeedback(isTimerVisible);

  return (
    <>
      {shouldKeepAwake && <KeepAwake />}
      {isDeskMode ? <DeskTheme>{sheet}</DeskTheme> : sheet}
      <GoalCelebration />
    </>
  );
}
