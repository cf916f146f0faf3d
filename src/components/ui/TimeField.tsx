import { useState, type ReactElement } from 'react';

import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import { parseTimeOfDay, toTimeOfDay } from '@/lib/settings/time-of-day';

import { SelectField } from './SelectField';

type Props = {
  label: string;
  /** `HH:mm`. */
  value: string;
  onChange: (value: string) => void;
  errorMessage?: string;
};

export function TimeField({ label, value, onChange, errorMessage }: Props): ReactElement {
  const { DateTimePicker } = useServices().adapters;
  const { formatTime } = useTranslator();
  const time = parseTimeOfDay(value);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function confirmTime(selectedTime: Date): void {
    setIsPickerOpen(false);
    onChange(toTimeOfDay(selectedTime));
  }

  return (
    <>
      <SelectField
        label={label}
        icon="time"
        valueText={formatTime(time.getTime())}
        errorMessage={errorMessage}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title={label}
          initialValue={time}
          onConfirm={confirmTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
