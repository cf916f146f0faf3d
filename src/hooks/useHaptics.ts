import * as Haptics from 'expo-haptics';
import { useCallback } from 'react';

import { FEEDBACK_SETTINGS } from '@/services/device/feedback-settings';

import { useServices } from './useServices';

type HapticEffect = 'tap' | 'impact' | 'success';

const EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

/** Returns a function that plays a haptic effect unless the user switched haptics off. */
export function useHaptics(): (effect: HapticEffect) => void {
  const { store } = useServices();
  return useCallback(
    (effect) => {
      if (store.getValue(FEEDBACK_SETTINGS).isHapticsEnabled) void EFFECTS[effect]();
    },
    [store],
  );
}
