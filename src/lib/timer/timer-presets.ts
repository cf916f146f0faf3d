import type { TimerSettings } from './timer-state';

export type TimerPreset = Pick<TimerSettings, 'workMin' | 'breakMin'>;

export const TIMER_PRESETS: readonly TimerPreset[] = [
  { workMin: 25, breakMin: 5 },
  { workMin: 40, breakMin: 10 },
  { workMin: 50, breakMin: 10 },
];

export function findTimerPreset({ workMin, breakMin }: TimerPreset): TimerPreset | undefined {
  return TIMER_PRESETS.find((preset) => preset.workMin === workMin && preset.breakMin === breakMin);
}
