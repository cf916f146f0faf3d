import type { ReactElement } from 'react';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import { Circle } from 'react-native-svg';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

type Props = {
  center: number;
  radius: number;
  progress: SharedValue<number>;
  stroke: string;
  strokeWidth: number;
  opacity: number;
};

export function RingArc({ center, radius, progress, stroke, strokeWidth, opacity }: Props): ReactElement {
  const circumference = 2 * Math.PI * radius;
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
    // A round cap would draw a dot for an empty arc.
    strokeOpacity: progress.get() > 0 ? opacity : 0,
  }));

  return (
    <AnimatedCircle
      cx={center}
      cy={center}
      r={radius}
      fill="none"
      stroke={stroke}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeDasharray={`${circumference} ${circumference}`}
      animatedProps={animatedProps}
    />
  );
}
