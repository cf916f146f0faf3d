import type { ReactElement } from 'react';

import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useStartLink } from '@/hooks/timer/useStartLink';
import { useTimerControls } from '@/hooks/timer/useTimerControls';
import { useTimerState } from '@/hooks/timer/useTimerState';
import { useTranslator } from '@/hooks/useTranslator';
import { getActiveBlock, getCurrentKind, isBreakKind, isTimerReady } from '@/lib/timer/timer-state';
import { SPACE } from '@/theme/metrics';

import { BlockCounter } from './BlockCounter';
import { BreakCard } from './BreakCard';
import { CyclePosition } from './CyclePosition';
import { MeasuredArea } from './MeasuredArea';
import { PermissionBanner } from './PermissionBanner';
import { PhaseControls } from './PhaseControls';
import { ReadyPanel } from './ReadyPanel';
import { TimerDial } from './TimerDial';

const MIN_DIAL_SIZE = 76;
const MAX_DIAL_SIZE = 340;

export function FocusView(): ReactElement {
  const { t } = useTranslator();
  const { sendCommand } = useTimerControls();
  const state = useTimerState();
  const kind = getCurrentKind(state);
  const block = getActiveBlock(state);
  useStartLink();

  return (
    <ScreenScroll>
      {isTimerReady(state) && (
        <SegmentedControl
          label={t('timer.modes.label')}
          options={[
            { value: 'work', label: t('timer.modes.work') },
            { value: 'stopwatch', label: t('timer.kinds.stopwatch') },
          ]}
          value={state.mode}
          onChange={(mode) => sendCommand({ type: 'setMode', mode })}
        />
      )}
      <MeasuredArea
        minSize={MIN_DIAL_SIZE}
        renderContent={({ width, height }) => <TimerDial size={Math.min(width, height, MAX_DIAL_SIZE) - SPACE.md} />}
      />
      {isTimerReady(state) ? (
        <ReadyPanel />
      ) : (
        <>
          {kind !== 'stopwatch' && <CyclePosition />}
          <PhaseControls phase={state.phase} />
          {block && <BlockCounter block={block} buttonHeight={76} />}
          {isBreakKind(kind) && <BreakCard kind={kind} />}
        </>
      )}
      {state.phase && <PermissionBanner />}
    </ScreenScroll>
  );
}
