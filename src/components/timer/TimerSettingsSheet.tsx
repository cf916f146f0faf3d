import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { FormNumberStepper } from '@/components/ui/FormNumberStepper';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useTimerSettingsForm } from '@/hooks/timer/useTimerSettingsForm';
import { useTimerState } from '@/hooks/timer/useTimerState';
import { useTranslator } from '@/hooks/useTranslator';
import { TIMER_RANGES } from '@/services/timer/timer-settings-form';
import { SPACE } from '@/theme/metrics';

import { PresetChips } from './PresetChips';

const LENGTH_FIELDS = [
  { name: 'workMin', kind: 'work', color: 'minutes', step: 5 },
  { name: 'breakMin', kind: 'shortBreak', color: 'success', step: 1 },
  { name: 'longBreakMin', kind: 'longBreak', color: 'longBreak', step: 5 },
] as const;

type Props = { onClose: () => void };

export function TimerSettingsSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslator();
  const { phase } = useTimerState();
  const { control, isDirty, applyPreset, submitForm } = useTimerSettingsForm(onClose);
  const [workMin, breakMin] = useWatch({ control, name: ['workMin', 'breakMin'] });
  const switches = [
    { name: 'autoStartBreak', title: t('timer.settings.autoStartBreak') },
    {
      name: 'autoStartWork',
      title: t('timer.settings.autoStartWork'),
      subtitle: t('timer.settings.foregroundOnly'),
    },
    { name: 'isSoundEnabled', title: t('timer.settings.sound'), subtitle: t('timer.settings.foregroundOnly') },
    { name: 'isHapticsEnabled', title: t('timer.settings.haptics') },
  ] as const;

  return (
    <Sheet title={t('timer.settings.title')} hasUnsavedChanges={isDirty} onClose={onClose}>
      <PresetChips lengths={{ workMin: Number(workMin), breakMin: Number(breakMin) }} onSelect={applyPreset} />
      <View style={styles.steppers}>
        {LENGTH_FIELDS.map(({ kind, ...field }) => (
          <FormNumberStepper
            key={kind}
            {...field}
            control={control}
            label={t(`timer.kinds.${kind}`)}
            caption={t('timer.settings.minuteRange', TIMER_RANGES[field.name])}
            range={TIMER_RANGES[field.name]}
          />
        ))}
        <FormNumberStepper
          control={control}
          name="blocksPerLongBreak"
          label={t('timer.settings.blocksPerLongBreak')}
          caption={t('timer.settings.blocksCaption')}
          range={TIMER_RANGES.blocksPerLongBreak}
        />
      </View>
      {phase && (
        <Text variant="caption" color="textSubdued">
          {t('timer.settings.appliesNext')}
        </Text>
      )}
      <View>
        <Divider />
        {switches.map(({ name, ...rowProps }) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field }) => <SwitchRow {...rowProps} value={field.value} onChange={field.onChange} />}
          />
        ))}
      </View>
      <Button label={t('common.save')} onPress={submitForm} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  steppers: { gap: SPACE.sm },
});
