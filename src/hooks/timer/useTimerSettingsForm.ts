import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';

import { useOverlays } from '@/hooks/useOverlays';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import type { TimerPreset } from '@/lib/timer/timer-presets';
import {
  createTimerSettingsSchema,
  getTimerSettingsInput,
  saveTimerSettings,
  type TimerSettingsInput,
  type TimerSettingsValues,
} from '@/services/timer/timer-settings-form';

type TimerSettingsForm = {
  control: Control<TimerSettingsInput, unknown, TimerSettingsValues>;
  isDirty: boolean;
  applyPreset: (preset: TimerPreset) => void;
  submitForm: () => void;
};

export function useTimerSettingsForm(onSaved: () => void): TimerSettingsForm {
  const services = useServices();
  const { t } = useTranslator();
  const { showToast } = useOverlays();
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createTimerSettingsSchema(t)),
    defaultValues: getTimerSettingsInput(services),
  });

  function applyPreset({ workMin, breakMin }: TimerPreset): void {
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('workMin', String(workMin), options);
    setValue('breakMin', String(breakMin), options);
  }

  function saveValues(values: TimerSettingsValues): void {
    saveTimerSettings(services, values);
    showToast({ message: t('common.saved') });
    onSaved();
  }

  return { control, isDirty: formState.isDirty, applyPreset, submitForm: () => void handleSubmit(saveValues)() };
}
