import { Portal } from '@gorhom/portal';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeOut, ZoomIn } from 'react-native-reanimated';

import { GradientFill } from '@/components/ui/GradientFill';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useGoalCelebration } from '@/hooks/timer/useGoalCelebration';
import { useHaptics } from '@/hooks/useHaptics';
import { createStylesHook } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { useTodayProgress } from '@/hooks/useTodayProgress';
import { useTranslator } from '@/hooks/useTranslator';
import { joinDetails } from '@/lib/join-details';
import { DURATIONS_MS, RADII, SPACE } from '@/theme/metrics';

import { SeedBurst } from './SeedBurst';

/** Touches pass through it, so that it never interrupts a student who is counting questions. */
export function GoalCelebration(): ReactElement | null {
  const { t, formatDuration } = useTranslator();
  const { gradients } = useTheme();
  const styles = useStyles();
  const playHaptic = useHaptics();
  const { isGoalMet, streak, minutes, totals } = useTodayProgress();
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
      {/* The portal host renders an array, so without a key this would replay when a sheet below it closes. */}
      <Animated.View key="celebration" exiting={FadeOut.duration(DURATIONS_MS.fast)} style={styles.overlay}>
        <Animated.View entering={ZoomIn.duration(DURATIONS_MS.fast)} style={styles.card}>
          <GradientFill colors={gradients.hero} borderRadius={RADII.sheet} />
          <SeedBurst />
          <Text variant="heading" color="onHero" isCentered>
            {title}
          </Text>
          <Text variant="label" color="onHero" isCentered style={styles.totals}>
            {joinDetails([
              formatDuration(minutes),
              totals.solved > 0 && t('common.units.questions', { count: totals.solved }),
            ])}
          </Text>
          <Tag icon="flame" color="onHero" label={t('home.streakLabel', { count: streak })} />
        </Animated.View>
      </Animated.View>
    </Portal>
  );
}

const useStyles = createStylesHook(({ gradients, shadows }) => ({
  overlay: {
    position: 'absolute',
    top: '14%',
    left: SPACE.lg,
    right: SPACE.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  card: {
    width: '100%',
    maxWidth: 380,
    alignItems: 'center',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xxl,
    borderRadius: RADII.sheet,
    backgroundColor: gradients.hero[0],
    boxShadow: shadows.floating,
  },
  totals: { marginBottom: SPACE.md },
}));
