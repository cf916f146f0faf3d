import type { ReactElement } from 'react';

import { FormTextField } from '@/components/ui/FormTextField';
import type { NameForm } from '@/hooks/setup/useNameForm';
import { useTranslator } from '@/hooks/useTranslator';

type Props = { form: NameForm; onSubmit?: () => void };

export function NameField({ form, onSubmit }: Props): ReactElement {
  const { t } = useTranslator();
  return (
    <FormTextField
      control={form.control}
      name="displayName"
      label={t('setup.name')}
      icon="person"
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      onSubmitEditing={() => onSubmit?.()}
    />
  );
}
