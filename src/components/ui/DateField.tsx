import { endOfDay, parseISO } from 'date-fns';
import { useState, type ReactElement } from 'react';

import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import { useTranslator } from '@/hooks/useTranslator';
import { toLocalDate, type LocalDate } from '@/lib/local-date';

import { SelectField } from './SelectField';

type Props = {
  label: string;
  value: LocalDate | null;
  onChange: (value: LocalDate) => void;
  onClear?: () => void;
  placeholder?: string;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  errorMessage?: string;
};

export function DateField({ value, onChange, minimumDate, maximumDate, ...fieldProps }: Props): ReactElement {
  const { DateTimePicker } = useServices().adapters;
  const { formatDay } = useTranslator();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function confirmDate(date: Date): void {
    setIsPickerOpen(false);
    onChange(toLocalDate(date));
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        icon="calendar"
        valueText={value === null ? null : formatDay(value, today)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={fieldProps.label}
          initialValue={parseISO(value ?? today)}
          minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
          maximumDate={maximumDate ? endOfDay(parseISO(maximumDate)) : undefined}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
