import { act } from '@testing-library/react-native';

import { DOUBLE_TAP_TIMEOUT_MS } from '@/components/ui/DoubleTapGuard';

/** Advances the fake timers until every mounted `DoubleTapGuard` accepts touches. */
export function skipDoubleTapTimeout() {
  return act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_TIMEOUT_MS));
}
