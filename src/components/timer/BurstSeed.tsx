import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { Easing, interpolate, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { SEED_PATH } from '@/theme/mascot-svg';
import type { Color } from '@/theme/themes';

const FLIGHT_DURATION_MS = 1400;
const FALL_DISTANCE = 48;

type Props = { angleRadians: number; distance: number; color: Color };

/** Flies from its parent's center once and fades. With Reduce Motion it jumps to the faded end. */
export function BurstSeed({ angleRadians, distance, color }: Props): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: FLIGHT_DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);

  const flightStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.1, 0.92, 1], [0, 1, 1, 0]),
    transform: [
      { translateY: FALL_DISTANCE * progress.get() ** 4 },
      { rotate: `${angleRadians}rad` },
      { translateY: distance * progress.get() },
    ],
  }));

  return (
    <Animated.View aria-hidden style={[styles.seed, flightStyle]}>
      <Svg width={16} height={24} viewBox="-8 -12 16 24">
        <Path d={SEED_PATH} fill={color} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  seed: { position: 'absolute' },
});
