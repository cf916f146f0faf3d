import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Mascot } from '@/components/ui/Mascot';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useTimerState } from '@/hooks/timer/useTimerState';
import { useProfile } from '@/hooks/useProfile';
import { createStylesHook } from '@/hooks/useStyles';
import { useTranslator } from '@/hooks/useTranslator';
import { formatTimerStatus } from '@/services/timer/timer-status-label';
import { RADII, SPACE } from '@/theme/metrics';
import { getTimerAppearance } from '@/theme/timer-appearance';

import { CountdownDigits } from './CountdownDigits';
import { CountdownRing } from './CountdownRing';

const MIN_DIAL_SIZE = 156;

type Props = { size: number };

/** Below `MIN_DIAL_SIZE` the digits sit beside a small ring, so that a short screen also shows the counter. */
export function TimerDial({ size }: Props): ReactElement {
  const translator = useTranslator();
  const styles = useStyles();
  const state = useTimerState();
  const settings = useProfile();
  const { color, pose } = getTimerAppearance(state);
  const faceSize = size * 0.82;
  const isStatusEmphasized = state.phase ? state.phase.isPaused : state.pendingBreak !== null;
  const status = formatTimerStatus(translator, state, settings);

  if (size < MIN_DIAL_SIZE) {
    return (
      <Row gap={SPACE.md}>
        <CountdownRing size={70}>
          <Mascot pose={pose} size={50} />
        </CountdownRing>
        <View>
          <CountdownDigits fontSize={52} color={color} />
          <Text variant="caption" color="textSubdued" isCentered maxFontSizeMultiplier={1.2}>
            {status}
          </Text>
        </View>
      </Row>
    );
  }

  return (
    <CountdownRing size={size}>
      <View style={[styles.face, { width: faceSize, height: faceSize, paddingBottom: size * 0.06 }]}>
        <Mascot pose={pose} size={size * 0.235} />
        <CountdownDigits fontSize={size * 0.232} />
        <Text
          variant={size < 240 ? 'micro' : 'caption'}
          color={isStatusEmphasized ? color : 'textSubdued'}
          isCentered
          maxFontSizeMultiplier={1.2}
          style={styles.status}
        >
          {status}
        </Text>
      </View>
    </CountdownRing>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  face: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  status: { maxWidth: '80%' },
}));
