import type { ReactElement } from 'react';

import { NameField } from '@/components/setup/NameField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useSaveProfile } from '@/hooks/settings/useSaveProfile';
import { useNameForm } from '@/hooks/setup/useNameForm';
import { useProfile } from '@/hooks/useProfile';
import { useTranslator } from '@/hooks/useTranslator';

type Props = { onClose: () => void };

export function NameSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslator();
  const form = useNameForm(useProfile().displayName);
  const submitForm = form.handleSubmit(useSaveProfile(onClose));

  return (
    <Sheet title={t('settings.hero.editName')} hasUnsavedChanges={form.formState.isDirty} onClose={onClose}>
      <NameField form={form} onSubmit={submitForm} />
      <Button label={t('common.save')} onPress={submitForm} />
    </Sheet>
  );
}
