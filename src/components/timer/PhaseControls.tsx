import type { ReactElement } from 'react';

import { GradientFill } from '@/components/ui/GradientFill';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { useTimerControls } from '@/hooks/timer/useTimerControls';
import { createStylesHook } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import type { TimerPhase } from '@/lib/timer/timer-state';

import { SideControl } from './SideControl';

const BUTTON_RADIUS = 28;

type Props = {
  /** Null while a break is pending. */
  phase: TimerPhase | null;
  isDimmed?: boolean;
};

function getMainCommandType(phase: TimerPhase | null): 'startBreak' | 'resume' | 'pause' {
  if (!phase) return 'startBreak';
  return phase.isPaused ? 'resume' : 'pause';
}

export function PhaseControls({ phase, isDimmed }: Props): ReactElement {
  const { t } = useTranslator();
  const { gradients } = useTheme();
  const styles = useStyles();
  const { sendCommand, requestStop } = useTimerControls();
  const type = getMainCommandType(phase);

  return (
    <Row gap={28} style={styles.row}>
      <SideControl icon="stop" label={t('timer.controls.stop')} onPress={requestStop} />
      <Touchable
        aria-label={t(`timer.controls.${type}`)}
        onPress={() => sendCommand({ type })}
        style={[styles.button, !isDimmed && styles.shadow]}
      >
        {!isDimmed && <GradientFill colors={gradients.button} borderRadius={BUTTON_RADIUS} />}
        <Icon name={type === 'pause' ? 'pause' : 'play'} size={36} color={isDimmed ? 'primary' : 'onPrimary'} />
      </Touchable>
      {phase?.kind !== 'stopwatch' && (
        <SideControl
          icon="play-skip-forward"
          label={t('timer.controls.skip')}
          onPress={() => sendCommand({ type: 'skip' })}
        />
      )}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  row: { alignItems: 'flex-start', justifyContent: 'center' },
  button: {
    width: 116,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BUTTON_RADIUS,
    backgroundColor: colors.primaryContainer,
  },
  shadow: { boxShadow: shadows.button },
}));
