import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { TargetField } from '@/components/study/TargetField';
import { FormTextField } from '@/components/ui/FormTextField';
import { useTranslator } from '@/hooks/useTranslator';
import type { FieldsOf } from '@/lib/records';
import type { DeckInput } from '@/services/decks/deck-schemas';

type Props = { control: Control<DeckInput, unknown, FieldsOf<'decks'>> };

export function DeckFormFields({ control }: Props): ReactElement {
  const { t } = useTranslator();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'target' });
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('decks.form.title')}
        placeholder={t('decks.form.titlePlaceholder')}
        returnKeyType="done"
      />
      <TargetField
        value={value}
        onChange={onChange}
        onClear={() => onChange(null)}
        errorMessage={fieldState.error?.message}
      />
    </>
  );
}
