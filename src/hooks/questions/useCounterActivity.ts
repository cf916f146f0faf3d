import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

const IDLE_TIMEOUT_MS = 10 * 60_000;

type CounterActivity = {
  /** True while the screen is focused and the last tap is more recent than `IDLE_TIMEOUT_MS`. */
  isActive: boolean;
  reportTap: () => void;
};

export function useCounterActivity(): CounterActivity {
  const isFocused = useIsFocused();
  const [tapCount, setTapCount] = useState(0);

  useEffect(() => {
    if (tapCount === 0) return undefined;
    const timeout = setTimeout(() => setTapCount(0), IDLE_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [tapCount]);

  return { isActive: isFocused && tapCount > 0, reportTap: () => setTapCount((count) => count + 1) };
}
