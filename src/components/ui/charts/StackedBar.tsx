import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { useAnimatedProgress } from '@/hooks/useAnimatedProgress';
import { createStylesHook } from '@/hooks/useStyles';
import type { Color } from '@/theme/themes';

const MIN_BAR_HEIGHT = 6;
const SEGMENT_GAP = 1.5;

/** A segment's height is its share of the bar's summed `weight`. */
export type BarSegment = { key: string; weight: number; color: Color };

type Props = {
  /** From the bottom up. */
  segments: readonly BarSegment[];
  /** The share of `maxHeight` that the bar fills, within 0..1. */
  ratio: number;
  maxHeight: number;
};

function sumWeights(segments: readonly BarSegment[]): number {
  return segments.reduce((sum, segment) => sum + segment.weight, 0);
}

export function StackedBar({ segments, ratio, maxHeight }: Props): ReactElement {
  const styles = useStyles();
  const animatedRatio = useAnimatedProgress(ratio);
  const heightStyle = useAnimatedStyle(() => ({ height: Math.max(MIN_BAR_HEIGHT, animatedRatio.get() * maxHeight) }));
  const height = Math.max(MIN_BAR_HEIGHT, ratio * maxHeight);
  const scale = height / sumWeights(segments);

  return (
    <Animated.View aria-hidden style={[styles.bar, segments.length === 0 && styles.empty, heightStyle]}>
      <Svg width="100%" height={height} style={styles.canvas}>
        {segments.map(({ key, weight, color }, index) => (
          <Rect
            key={key}
            y={sumWeights(segments.slice(index + 1)) * scale}
            width="100%"
            height={Math.max(0.5, weight * scale - (index === 0 ? 0 : SEGMENT_GAP))}
            fill={color}
          />
        ))}
      </Svg>
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { width: '74%', maxWidth: 48, overflow: 'hidden', borderRadius: 10 },
  empty: { backgroundColor: colors.surfaceInset },
  canvas: { position: 'absolute', bottom: 0 },
}));
