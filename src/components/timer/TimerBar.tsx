import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Mascot } from '@/components/ui/Mascot';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTargetDetails } from '@/hooks/study/useTargetDetails';
import { useTimerControls } from '@/hooks/timer/useTimerControls';
import { useTimerState } from '@/hooks/timer/useTimerState';
import { useProfile } from '@/hooks/useProfile';
import { createStylesHook } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { joinDetails } from '@/lib/join-details';
import { getActiveBlock } from '@/lib/timer/timer-state';
import { formatTimerStatus } from '@/services/timer/timer-status-label';
import { RADII, SPACE } from '@/theme/metrics';
import { applyOpacity } from '@/theme/themes';
import { getTimerAppearance } from '@/theme/timer-appearance';

import { CountdownDigits } from './CountdownDigits';

/** The active phase above the tab bar, on every tab but Focus. */
export function TimerBar(): ReactElement | null {
  const translator = useTranslator();
  const { t } = translator;
  const styles = useStyles();
  const { colors } = useTheme();
  const { sendCommand } = useTimerControls();
  const state = useTimerState();
  const settings = useProfile();
  const { subject } = useTargetDetails(getActiveBlock(state)?.target ?? null);
  const { phase } = state;
  if (!phase) return null;

  const { color, pose } = getTimerAppearance(state);
  const title = subject?.name ?? t(`timer.kinds.${phase.kind}`);
  const status = formatTimerStatus(translator, state, settings);
  const type = phase.isPaused ? 'resume' : 'pause';

  return (
    <Row style={[styles.bar, { borderColor: applyOpacity(colors[color], 0.5) }]}>
      <Touchable
        aria-label={joinDetails([t('timer.controls.openTimer'), title, status])}
        onPress={() => router.navigate('/student/focus')}
        style={styles.summary}
      >
        <Mascot pose={pose} size={38} />
        <View style={styles.texts}>
          <Text variant="control" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          <Text variant="micro" color="textSubdued" numberOfLines={1}>
            {status}
          </Text>
        </View>
        <CountdownDigits fontSize={24} color={color} />
      </Touchable>
      <IconButton
        icon={phase.isPaused ? 'play' : 'pause'}
        variant="tinted"
        label={t(`timer.controls.${type}`)}
        onPress={() => sendCommand({ type })}
      />
    </Row>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  bar: {
    paddingRight: 5,
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  summary: { flex: 1, minHeight: 54, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingLeft: 10 },
  texts: { flex: 1 },
}));
