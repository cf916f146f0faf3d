import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/theme/metrics';

/** Returns a shared value that starts at 0 and eases to each new `progress`, clamped to 0..1. */
export function useAnimatedProgress(progress: number): SharedValue<number> {
  const animatedProgress = useSharedValue(0);
  useEffect(() => {
    animatedProgress.set(withTiming(Math.min(1, Math.max(0, progress)), { duration: DURATIONS_MS.slow }));
  }, [animatedProgress, progress]);
  return animatedProgress;
}
