import chimeSource from '@assets/sounds/chime.wav';
import { focusManager } from '@tanstack/react-query';
import { setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import { useEffect } from 'react';

import { useHaptics } from '@/hooks/useHaptics';
import { useServices } from '@/hooks/useServices';
import { isEndObserved } from '@/lib/timer/advance-timer';
import { getScheduledEndMs } from '@/lib/timer/countdown';
import { FEEDBACK_SETTINGS } from '@/services/device/feedback-settings';
import { selectTimerState } from '@/services/timer/timer-selectors';

/** Plays the chime and a haptic effect when a phase runs out in the foreground. */
export function usePhaseEndFeedback(): void {
  const { store, adapters } = useServices();
  const playHaptic = useHaptics();
  const player = useAudioPlayer(chimeSource);

  useEffect(() => {
    async function playChime(): Promise<void> {
      // Like the notification that it replaces, the chime obeys the silent switch and leaves music playing.
      await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
      await player.seekTo(0);
      player.play();
    }

    return store.subscribe((state, previousState) => {
      const { phase } = selectTimerState(previousState);
      if (!phase || phase.isPaused || phase === selectTimerState(state).phase) return;
      const context = { nowMs: adapters.clock.getNowMs(), isForeground: focusManager.isFocused() };
      if (!isEndObserved(getScheduledEndMs(phase), context)) return;

      playHaptic('success');
      if (!store.getValue(FEEDBACK_SETTINGS).isSoundEnabled) return;
      playChime().catch((error: unknown) => console.warn('Playing the chime failed', error));
    });
  }, [store, adapters, playHaptic, player]);
}
