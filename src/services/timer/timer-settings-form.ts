import { z } from 'zod';

import type { Translate } from '@/i18n/translate';
import type { TimerSettings } from '@/lib/timer/timer-state';
import { updateProfile } from '@/services/account/profile-actions';
import { zProfile } from '@/services/api/generated/zod.gen';
import type { Services } from '@/services/create-services';
import { FEEDBACK_SETTINGS } from '@/services/device/feedback-settings';
import { createWholeNumberSchema, getNumberRange } from '@/services/forms/field-schemas';

import { selectTimerSettings } from './timer-selectors';

export const TIMER_RANGES = {
  workMin: getNumberRange(zProfile.shape.workMin),
  breakMin: getNumberRange(zProfile.shape.breakMin),
  longBreakMin: getNumberRange(zProfile.shape.longBreakMin),
  blocksPerLongBreak: getNumberRange(zProfile.shape.blocksPerLongBreak),
};

type NumericSetting = keyof typeof TIMER_RANGES;

export type TimerSettingsValues = TimerSettings & typeof FEEDBACK_SETTINGS.initialValue;

export type TimerSettingsInput = Omit<TimerSettingsValues, NumericSetting> & Record<NumericSetting, string>;

export function createTimerSettingsSchema(t: Translate): z.ZodType<TimerSettingsValues, TimerSettingsInput> {
  return z.object({
    workMin: createWholeNumberSchema(t, TIMER_RANGES.workMin),
    breakMin: createWholeNumberSchema(t, TIMER_RANGES.breakMin),
    longBreakMin: createWholeNumberSchema(t, TIMER_RANGES.longBreakMin),
    blocksPerLongBreak: createWholeNumberSchema(t, TIMER_RANGES.blocksPerLongBreak),
    autoStartBreak: z.boolean(),
    autoStartWork: z.boolean(),
    isSoundEnabled: z.boolean(),
    isHapticsEnabled: z.boolean(),
  });
}

export function getTimerSettingsInput({ store }: Services): TimerSettingsInput {
  const settings = selectTimerSettings(store.getState());
  return {
    workMin: String(settings.workMin),
    breakMin: String(settings.breakMin),
    longBreakMin: String(settings.longBreakMin),
    blocksPerLongBreak: String(settings.blocksPerLongBreak),
    autoStartBreak: settings.autoStartBreak,
    autoStartWork: settings.autoStartWork,
    ...store.getValue(FEEDBACK_SETTINGS),
  };
}

/** The sound and haptics switches stay on this device; the rest syncs with the profile. */
export function saveTimerSettings(
  services: Services,
  { isSoundEnabled, isHapticsEnabled, ...settings }: TimerSettingsValues,
): void {
  updateProfile(services, settings);
  services.store.setValue(FEEDBACK_SETTINGS, { isSoundEnabled, isHapticsEnabled });
}
