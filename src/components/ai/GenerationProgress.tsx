import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { KeepAwake } from '@/components/timer/KeepAwake';
import { Card } from '@/components/ui/Card';
import { ProgressRing } from '@/components/ui/charts/ProgressRing';
import { Mascot } from '@/components/ui/Mascot';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACE } from '@/theme/metrics';

const PULSE_DURATION_MS = 900;

/** Shows that work has begun before the first model call ends. */
const MIN_SHOWN_PROGRESS = 0.08;

type Props = { title: string; progress: number };

export function GenerationProgress({ title, progress }: Props): ReactElement {
  const { t } = useTranslator();
  const { gradients } = useTheme();
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useAnnouncement(title);
  useEffect(() => {
    scale.set(withRepeat(withTiming(1.08, { duration: PULSE_DURATION_MS }), -1, true));
  }, [scale]);

  return (
    <Card style={styles.card}>
      {/* Auto-lock would suspend the app, and the model call would time out. */}
      <KeepAwake />
      <ProgressRing
        progress={Math.max(progress, MIN_SHOWN_PROGRESS)}
        size={196}
        strokeWidth={14}
        gradient={gradients.button}
        label={t('ai.progress.label')}
      >
        <Animated.View style={pulseStyle}>
          <Mascot pose="focus" size={120} />
        </Animated.View>
      </ProgressRing>
      <Text variant="heading" role="heading" isCentered>
        {title}
      </Text>
      <Text color="textSubdued" isCentered>
        {t('ai.progress.message')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.xl },
});
