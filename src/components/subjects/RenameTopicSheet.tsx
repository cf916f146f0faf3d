import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { useTopicNameForm } from '@/hooks/subjects/useTopicNameForm';
import { useOverlays } from '@/hooks/useOverlays';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import type { Topic } from '@/lib/records';

type Props = { topic: Topic; onClose: () => void };

export function RenameTopicSheet({ topic, onClose }: Props): ReactElement {
  const { records } = useServices();
  const { t } = useTranslator();
  const { showToast } = useOverlays();
  const { control, handleSubmit, formState } = useTopicNameForm(topic.subjectId, topic);

  const submitForm = handleSubmit(({ name }) => {
    records.updateRecord('topics', topic.id, { name });
    showToast({ message: t('common.saved') });
    onClose();
  });

  return (
    <Sheet title={t('subjects.topic.rename')} hasUnsavedChanges={formState.isDirty} onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label={t('subjects.topic.name')}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
      <Button label={t('common.save')} onPress={() => void submitForm()} />
    </Sheet>
  );
}
