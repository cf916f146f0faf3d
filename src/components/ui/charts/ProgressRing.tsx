import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';

import { useAnimatedProgress } from '@/hooks/useAnimatedProgress';
import { useTheme } from '@/hooks/useTheme';
import type { Gradient } from '@/theme/themes';

import { RingArc } from './RingArc';

/** The glow is faint strokes, each wider than the ring by one of these. */
const GLOW_SPREADS = [20, 16, 12, 8, 4];
const GLOW_MARGIN = 12;

type Props = {
  /** Within 0..1. */
  progress: number;
  size: number;
  strokeWidth: number;
  gradient: Gradient;
  isOnHero?: boolean;
  /** The text alternative, which replaces the children for screen readers. Omit it if they say the same. */
  label?: string;
  children?: ReactNode;
};

export function ProgressRing({
  progress,
  size,
  strokeWidth,
  gradient,
  isOnHero,
  label,
  children,
}: Props): ReactElement {
  const { colors, isDark } = useTheme();
  const gradientId = useId();
  const animatedProgress = useAnimatedProgress(progress);
  const canvasSize = size + 2 * GLOW_MARGIN;
  const center = canvasSize / 2;
  const radius = (size - strokeWidth) / 2;
  const arcProps = { center, radius, progress: animatedProgress };
  const accessibilityProps =
    label !== undefined &&
    ({
      accessible: true,
      role: 'progressbar',
      'aria-label': label,
      'aria-valuemin': 0,
      'aria-valuemax': 100,
      'aria-valuenow': Math.floor(progress * 100),
    } as const);

  return (
    <View {...accessibilityProps} style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.canvas}>
        <Svg width={canvasSize} height={canvasSize}>
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={0}>
              <Stop offset={0} stopColor={gradient[0]} />
              <Stop offset={1} stopColor={gradient[1]} />
            </LinearGradient>
          </Defs>
          <Circle
            cx={center}
            cy={center}
            r={radius}
            fill="none"
            stroke={isOnHero ? colors.onHero : gradient[1]}
            strokeOpacity={0.15}
            strokeWidth={strokeWidth}
          />
          {isDark &&
            GLOW_SPREADS.map((spread) => (
              <RingArc
                key={spread}
                {...arcProps}
                stroke={gradient[1]}
                strokeWidth={strokeWidth + spread}
                opacity={0.045}
              />
            ))}
          <RingArc {...arcProps} stroke={`url(#${gradientId})`} strokeWidth={strokeWidth} opacity={1} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  canvas: {
    position: 'absolute',
    top: -GLOW_MARGIN,
    left: -GLOW_MARGIN,
    transform: [{ rotate: '-90deg' }],
    pointerEvents: 'none',
  },
});
