import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { createStylesHook } from '@/hooks/useStyles';
import { RADII, SPACE } from '@/theme/metrics';
import { applyOpacity } from '@/theme/themes';

type Props = {
  side: 'front' | 'back';
  /** 0 shows the front and 1 the back. */
  flipProgress: SharedValue<number>;
  isShown: boolean;
  onPress: () => void;
  children: ReactNode;
};

export function CardFace({ side, flipProgress, isShown, onPress, children }: Props): ReactElement {
  const styles = useStyles();
  const rotationStyle = useAnimatedStyle(() => {
    const degrees = (flipProgress.get() - (side === 'back' ? 1 : 0)) * 180;
    return {
      opacity: Math.abs(degrees) < 90 ? 1 : 0,
      transform: [{ perspective: 1400 }, { rotateY: `${degrees}deg` }],
    };
  });

  return (
    <Animated.View aria-hidden={!isShown} style={[styles.face, !isShown && styles.hidden, rotationStyle]}>
      <ScrollView scrollEnabled={isShown} contentContainerStyle={styles.scrollContent}>
        <Pressable role="button" disabled={!isShown} onPress={onPress} style={styles.content}>
          {children}
        </Pressable>
      </ScrollView>
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors, isDark }) => ({
  face: {
    ...StyleSheet.absoluteFill,
    zIndex: 1,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: isDark ? colors.primary : colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 ${isDark ? 0 : 8}px 24px ${applyOpacity(colors.primary, isDark ? 0.25 : 0.14)}`,
  },
  hidden: { zIndex: 0, pointerEvents: 'none' },
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xl,
    padding: SPACE.xl,
    borderRadius: RADII.sheet,
  },
}));
