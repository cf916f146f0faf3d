import type { PhaseKind, TimerState } from '@/lib/timer/timer-state';

import type { MascotPose } from './mascot-svg';
import type { ColorName, Theme } from './themes';

type TimerAppearance = { color: ColorName; gradientName: keyof Theme['gradients']; pose: MascotPose };

const APPEARANCES: Record<PhaseKind | 'paused', TimerAppearance> = {
  work: { color: 'minutes', gradientName: 'minutes', pose: 'focus' },
  stopwatch: { color: 'primary', gradientName: 'button', pose: 'focus' },
  shortBreak: { color: 'success', gradientName: 'shortBreak', pose: 'break' },
  longBreak: { color: 'longBreak', gradientName: 'longBreak', pose: 'break' },
  paused: { color: 'streak', gradientName: 'streak', pose: 'idle' },
};

export function getTimerAppearance({ phase, pendingBreak, mode }: TimerState): TimerAppearance {
  if (phase) return APPEARANCES[phase.isPaused ? 'paused' : phase.kind];
  return pendingBreak ? { ...APPEARANCES[pendingBreak], pose: 'success' } : { ...APPEARANCES[mode], pose: 'idle' };
}
