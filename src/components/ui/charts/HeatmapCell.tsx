import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GradientFill } from '@/components/ui/GradientFill';
import { useTheme } from '@/hooks/useTheme';
import { applyOpacity } from '@/theme/themes';

const CELL_RADIUS_RATIO = 0.32;

/** Level 3 has a gradient, on which content uses the color `onPrimary`. */
export type HeatLevel = 0 | 1 | 2 | 3;

type Props = { level: HeatLevel; height: number; isOutlined?: boolean; children?: ReactNode };

export function HeatmapCell({ level, height, isOutlined, children }: Props): ReactElement {
  const { colors, gradients } = useTheme();
  const borderRadius = height * CELL_RADIUS_RATIO;
  const backgroundColor = [
    colors.surfaceInset,
    applyOpacity(colors.primary, 0.2),
    applyOpacity(colors.primary, 0.45),
    colors.primary,
  ][level];

  return (
    <View style={[styles.cell, { height, borderRadius, backgroundColor }]}>
      {level === 3 && <GradientFill colors={gradients.button} borderRadius={borderRadius} />}
      {isOutlined && <View style={[styles.outline, { borderRadius, borderColor: colors.text }]} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', justifyContent: 'center' },
  outline: { ...StyleSheet.absoluteFill, borderWidth: 2 },
});
