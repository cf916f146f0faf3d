import chimeSource from '@assets/sounds/chime.wav';
import { focusManager } from '@tanstack/react-query';
import { setAudioModeAsync, useAudioPlayer, type AudioPlayer } from 'expo-audio';
import { useEffect, useEffectEvent } from 'react';
import { Vibration } from 'react-native';

import { useOverlays } from '@/hooks/useOverlays';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import { isEndObserved } from '@/lib/timer/advance-timer';
import { getScheduledEndMs } from '@/lib/timer/countdown';
import { isBreakKind, type TimerPhase } from '@/lib/timer/timer-state';
import { FEEDBACK_SETTINGS } from '@/services/device/feedback-settings';
import { selectTimerState } from '@/services/timer/timer-selectors';

import { useStartFocus } from './useStartFocus';

/** A haptic effect is too faint for a silenced phone that lies on a desk. */
const VIBRATION_PATTERN_MS = [0, 500, 500, 500];

async function playChime(player: AudioPlayer): Promise<void> {
  // Like the notification that it replaces, the chime obeys the silent switch and leaves music playing.
  await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
  await player.seekTo(0);
  player.play();
}

/** Replaces the notification of a phase that runs out in the foreground. */
export function usePhaseEndFeedback(isTimerVisible: boolean): void {
  const { store, adapters } = useServices();
  const { t } = useTranslator();
  const { showToast } = useOverlays();
  const startFocus = useStartFocus();
  const player = useAudioPlayer(chimeSource);

  const announcePhaseEnd = useEffectEvent((endedPhase: TimerPhase, nextPhase: TimerPhase | null) => {
    const { isHapticsEnabled, isSoundEnabled } = store.getValue(FEEDBACK_SETTINGS);
    if (isHapticsEnabled) Vibration.vibrate(VIBRATION_PATTERN_MS);
    if (isSoundEnabled) playChime(player).catch((error: unknown) => console.warn('Playing the chime failed', error));
    if (isTimerVisible || !isBreakKind(endedPhase.kind)) return;
    const action = nextPhase ? undefined : { label: t('timer.controls.start'), onPress: startFocus };
    showToast({ message: t('timer.alerts.break.title'), action });
  });

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        const { phase } = selectTimerState(previousState);
        const nextPhase = selectTimerState(state).phase;
        if (!phase || phase.isPaused || phase === nextPhase) return;
        const context = { nowMs: adapters.clock.getNowMs(), isForeground: focusManager.isFocused() };
        if (isEndObserved(getScheduledEndMs(phase), context)) announcePhaseEnd(phase, nextPhase);
      }),
    [store, adapters],
  );
}
