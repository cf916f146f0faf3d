import { useState, type ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { SelectField } from '@/components/ui/SelectField';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import { parseTimeOfDay, toTimeOfDay } from '@/lib/settings/time-of-day';

const SUGGESTED_TIMES = ['08:00', '17:00', '20:00', '21:30'];

/** `value` is `HH:mm`. */
type Props = { value: string; onChange: (value: string) => void };

export function ReminderTimeField({ value, onChange }: Props): ReactElement {
  const { DateTimePicker } = useServices().adapters;
  const { t, formatTime } = useTranslator();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const formatTimeOfDay = (time: string): string => formatTime(parseTimeOfDay(time).getTime());

  function confirmTime(date: Date): void {
    setIsPickerOpen(false);
    onChange(toTimeOfDay(date));
  }

  return (
    <>
      <SelectField
        label={t('settings.reminder.time')}
        icon="time"
        valueText={formatTimeOfDay(value)}
        onPress={() => setIsPickerOpen(true)}
      />
      <ChipRow>
        {SUGGESTED_TIMES.map((time) => (
          <Chip key={time} label={formatTimeOfDay(time)} isSelected={time === value} onPress={() => onChange(time)} />
        ))}
      </ChipRow>
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title={t('settings.reminder.time')}
          initialValue={parseTimeOfDay(value)}
          onConfirm={confirmTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
