import type { ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { DateField } from '@/components/ui/DateField';
import { useToday } from '@/hooks/useToday';
import { useTranslator } from '@/hooks/useTranslator';
import type { LocalDate } from '@/lib/local-date';

type Props<Input extends FieldValues, Output> = {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, LocalDate>;
};

/** A form's date field that offers no future date. */
export function StudyDateField<Input extends FieldValues, Output>(props: Props<Input, Output>): ReactElement {
  const { t } = useTranslator();
  const today = useToday();
  const { field, fieldState } = useController(props);
  return (
    <DateField
      label={t('questions.entry.date')}
      value={field.value}
      onChange={field.onChange}
      maximumDate={today}
      errorMessage={fieldState.error?.message}
    />
  );
}
