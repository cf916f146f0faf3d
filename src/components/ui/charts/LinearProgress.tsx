import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useAnimatedProgress } from '@/hooks/useAnimatedProgress';
import { useTheme } from '@/hooks/useTheme';
import { RADII } from '@/theme/metrics';
import { applyOpacity, resolveColor, type ThemeColor } from '@/theme/themes';

type Props = { progress: number; color?: ThemeColor; height?: number };

/** Decorative: the text beside it states the value. `progress` is within 0..1. */
export function LinearProgress({ progress, color = 'primary', height = 6 }: Props): ReactElement {
  const fillColor = resolveColor(useTheme(), color);
  const animatedProgress = useAnimatedProgress(progress);
  const fillWidth = useAnimatedStyle(() => ({ width: `${animatedProgress.get() * 100}%` }));
  return (
    <View aria-hidden style={[styles.bar, { height, backgroundColor: applyOpacity(fillColor, 0.15) }]}>
      <Animated.View style={[styles.bar, { height, backgroundColor: fillColor }, fillWidth]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { overflow: 'hidden', borderRadius: RADII.pill },
});
