import { Portal } from '@gorhom/portal';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeOut, ZoomIn } from 'react-native-reanimated';

import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useGoalCelebration } from '@/hooks/timer/useGoalCelebration';
import { useHaptics } from '@/hooks/useHaptics';
import { createStylesHook } from '@/hooks/useStyles';
import { useTodayProgress } from '@/hooks/useTodayProgress';
import { useTranslator } from '@/hooks/useTranslator';
import { DURATIONS_MS, RADII, SPACE } from '@/theme/metrics';

import { SeedBurst } from './SeedBurst';

/** Touches pass through it, so that it never interrupts a student who is counting questions. */
export function GoalCelebration(): ReactElement | null {
  const { t } = useTranslator();
  const styles = useStyles();
  const playHaptic = useHaptics();
  const { isGoalMet, streak } = useTodayProgress();
  const isVisible = useGoalCelebration(isGoalMet);
  const title = t('timer.celebration.title');

  useEffect(() => {
    if (!isVisible) return;
    playHaptic('success');
    AccessibilityInfo.announceForAccessibility(title);
  }, [isVisible, playHaptic, title]);

  if (!isVisible || !isGoalMet) return null;
  return (
    <Portal>
      <Animated.View exiting={FadeOut.duration(DURATIONS_MS.fast)} style={styles.overlay}>
        <Animated.View entering={ZoomIn.duration(DURATIONS_MS.fast)}>
          <Card style={styles.card}>
            <SeedBurst />
            <Text variant="heading" isCentered>
              {title}
            </Text>
            <Tag icon="flame" color="streak" label={t('home.streakLabel', { count: streak })} />
          </Card>
        </Animated.View>
      </Animated.View>
    </Portal>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  overlay: {
    position: 'absolute',
    top: '20%',
    left: SPACE.xxl,
    right: SPACE.xxl,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  card: {
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.xl,
    borderRadius: RADII.sheet,
    borderWidth: 2,
    borderColor: colors.primary,
    boxShadow: shadows.floating,
  },
}));
