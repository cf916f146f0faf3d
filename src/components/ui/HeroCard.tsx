import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStylesHook } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { RADII, SPACE } from '@/theme/metrics';
import { applyOpacity } from '@/theme/themes';

import { GradientFill } from './GradientFill';

/** The gradient card that leads a screen. Text on it uses the color `onHero`. */
export function HeroCard({ style, children, ...props }: ViewProps): ReactElement {
  const { gradients } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...props}>
      <GradientFill colors={gradients.hero} borderRadius={0} />
      <View style={styles.topCircle} />
      <View style={styles.bottomCircle} />
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, gradients, isDark }) => ({
  card: {
    gap: SPACE.md,
    padding: SPACE.lg,
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: isDark ? 1 : 0,
    borderColor: applyOpacity(colors.primary, 0.55),
    backgroundColor: gradients.hero[0],
  },
  topCircle: {
    position: 'absolute',
    top: -75,
    right: -48,
    width: 168,
    height: 168,
    borderRadius: RADII.pill,
    backgroundColor: applyOpacity(isDark ? colors.primary : colors.onHero, 0.13),
  },
  bottomCircle: {
    position: 'absolute',
    bottom: -110,
    left: -95,
    width: 176,
    height: 176,
    borderRadius: RADII.pill,
    backgroundColor: applyOpacity(isDark ? colors.primary : colors.onHero, 0.08),
  },
}));
