import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ProgressRing } from '@/components/ui/charts/ProgressRing';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { getProgressRatio } from '@/lib/goals';
import { SPACE } from '@/theme/metrics';

type Props = { metric: 'minutes' | 'questions'; value: number; target: number; size: number };

/** Today's value inside a ring that fills toward `target`. A `target` of 0 means that there is no goal. */
export function GoalRing({ metric, value, target, size }: Props): ReactElement {
  const { t, formatNumber } = useTranslator();
  const { gradients } = useTheme();
  const label = t(`home.${metric}`);

  return (
    <ProgressRing
      progress={getProgressRatio(value, target)}
      size={size}
      strokeWidth={size / 10}
      gradient={gradients[metric]}
      label={target > 0 ? t('home.ringLabel', { label, value, target }) : `${label}: ${formatNumber(value)}`}
    >
      <Text variant={value < 1000 ? 'display' : 'heading'}>{formatNumber(value)}</Text>
      <Text variant="caption" color="textSubdued" maxFontSizeMultiplier={1.2} style={styles.target}>
        {target > 0 ? `/ ${formatNumber(target)}` : t('home.noTarget')}
      </Text>
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  target: { marginTop: -SPACE.xs },
});
