import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GradientFill } from '@/components/ui/GradientFill';
import { useTheme } from '@/hooks/useTheme';
import { applyOpacity } from '@/theme/themes';

const CELL_RADIUS_RATIO = 0.32;

/** Level 3 has the streak gradient, which is light in both themes and needs dark content. */
export type HeatLevel = 0 | 1 | 2 | 3;

type Props = { level: HeatLevel; height: number; isOutlined?: boolean; children?: ReactNode };

export function HeatmapCell({ level, height, isOutlined, children }: Props): ReactElement {
  const { colors, gradients } = useTheme();
  const borderRadius = height * CELL_RADIUS_RATIO;
  const streakColor = gradients.streak[1];
  const backgroundColor = [
    colors.surfaceInset,
    applyOpacity(streakColor, 0.18),
    applyOpacity(streakColor, 0.4),
    streakColor,
  ][level];

  return (
    <View style={[styles.cell, { height, borderRadius, backgroundColor }]}>
      {level === 3 && <GradientFill colors={gradients.streak} borderRadius={borderRadius} />}
      {isOutlined && <View style={[styles.outline, { borderRadius, borderColor: colors.text }]} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', justifyContent: 'center' },
  outline: { ...StyleSheet.absoluteFill, borderWidth: 2 },
});
