import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Mascot } from '@/components/ui/Mascot';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/hooks/useTranslator';
import type { StatsMetric } from '@/lib/stats/week-stats';

type Props = { metric: StatsMetric };

/** Overlays the plot of a week with no study. The days below it still receive taps. */
export function EmptyChartMessage({ metric }: Props): ReactElement {
  const { t } = useTranslator();
  return (
    <View style={styles.overlay}>
      <Mascot pose="break" size={76} />
      <Text variant="caption" color="textSubdued" isCentered maxFontSizeMultiplier={1.3}>
        {t(`stats.emptyWeek.${metric}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
