import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';

const COOLDOWN_SECONDS = 30;

/** Counts down from mount by the clock, so that the time spent in the mail app counts too. */
export function useResendCooldown(): { remainingSeconds: number; restartCooldown: () => void } {
  const { clock } = useServices().adapters;
  const [startedAtMs, setStartedAtMs] = useState(clock.getNowMs);
  const [nowMs, setNowMs] = useState(startedAtMs);

  useEffect(() => {
    const interval = setInterval(() => setNowMs(clock.getNowMs()), 1000);
    return () => clearInterval(interval);
  }, [clock]);

  const elapsedSeconds = Math.max(0, Math.floor((nowMs - startedAtMs) / 1000));
  return {
    remainingSeconds: Math.max(0, COOLDOWN_SECONDS - elapsedSeconds),
    restartCooldown: () => setStartedAtMs(clock.getNowMs()),
  };
}
