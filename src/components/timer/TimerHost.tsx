import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';

import { ThemeContext } from '@/context/appearance-context';
import { usePhaseEndFeedback } from '@/hooks/timer/usePhaseEndFeedback';
import { useTimerState } from '@/hooks/timer/useTimerState';
import { useAccountState } from '@/hooks/useAccountState';
import { useTheme } from '@/hooks/useTheme';
import { selectEndedBlock } from '@/services/timer/timer-selectors';
import { THEMES } from '@/theme/themes';

import { BlockLogSheet } from './BlockLogSheet';
import { GoalCelebration } from './GoalCelebration';
import { KeepAwake } from './KeepAwake';

/** What the timer shows and plays above every student screen. Mount it once. */
export function TimerHost(): ReactElement {
  const endedBlock = useAccountState(selectEndedBlock);
  const { phase, idleSinceMs } = useTimerState();
  const theme = useTheme();
  const pathname = usePathname();
  const isDeskMode = pathname === '/student/desk';
  const isTimerVisible = isDeskMode || pathname === '/student/focus';
  // Desk mode also stays on between phases, so that a cycle needs no unlocking. The inactivity timeout ends that.
  const shouldKeepAwake = phase ? isTimerVisible && !phase.isPaused : isDeskMode && idleSinceMs !== null;
  usePhaseEndFeedback(isTimerVisible);

  return (
    <>
      {shouldKeepAwake && <KeepAwake />}
      <ThemeContext value={isDeskMode ? THEMES.neon : theme}>
        {endedBlock && <BlockLogSheet key={endedBlock.session.id} {...endedBlock} />}
      </ThemeContext>
      <GoalCelebration />
    </>
  );
}
