import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';

import { ThemeContext } from '@/context/appearance-context';
import { useLoggedBlock } from '@/hooks/timer/useLoggedBlock';
import { usePhaseEndFeedback } from '@/hooks/timer/usePhaseEndFeedback';
import { useTimerState } from '@/hooks/timer/useTimerState';
import { useTheme } from '@/hooks/useTheme';
import { THEMES } from '@/theme/themes';

import { BlockLogSheet } from './BlockLogSheet';
import { GoalCelebration } from './GoalCelebration';
import { KeepAwake } from './KeepAwake';

/** What the timer shows and plays above every student screen. Mount it once. */
export function TimerHost(): ReactElement {
  const { block, setEditedBlock } = useLoggedBlock();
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
        {block && (
          <BlockLogSheet
            key={block.session.id}
            {...block}
            onEdit={setEditedBlock}
            onClose={() => setEditedBlock(null)}
          />
        )}
      </ThemeContext>
      <GoalCelebration />
    </>
  );
}
