import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useTopicNameForm } from '@/hooks/subjects/useTopicNameForm';
import { useHaptics } from '@/hooks/useHaptics';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import { createTopic } from '@/services/study/subject-actions';

/** Keeps the sheet short enough to stay above the keyboard. */
const MAX_LISTED_NAME_COUNT = 4;

type Props = { subjectId: string; onClose: () => void };

/** Stays open, with the keyboard, after each topic, so that a list is typed in one go. */
export function AddTopicsSheet({ subjectId, onClose }: Props): ReactElement {
  const services = useServices();
  const { t } = useTranslator();
  const playHaptic = useHaptics();
  const { control, handleSubmit, reset, formState } = useTopicNameForm(subjectId);
  const [addedNames, setAddedNames] = useState<readonly string[]>([]);

  function addTopic({ name }: { name: string }): void {
    createTopic(services, subjectId, name);
    setAddedNames((previousNames) => [name, ...previousNames]);
    playHaptic('tap');
    reset();
  }

  const submitForm = handleSubmit(addTopic);
  const submitAndClose = handleSubmit((values) => {
    addTopic(values);
    onClose();
  });

  return (
    <Sheet title={t('subjects.topic.add')} hasUnsavedChanges={formState.isDirty} onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label={t('subjects.topic.name')}
        placeholder={t(addedNames.length === 0 ? 'subjects.topic.placeholder' : 'subjects.topic.nextPlaceholder')}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => void submitForm()}
        trailing={<IconButton icon="add" variant="tinted" label={t('common.add')} onPress={() => void submitForm()} />}
      />
      <Text variant="caption" color="textSubdued" aria-live="polite">
        {addedNames.length === 0
          ? t('subjects.topic.addHint')
          : t('subjects.topic.addedCount', { count: addedNames.length })}
      </Text>
      {addedNames.length > 0 && (
        <Row style={styles.names}>
          {addedNames.slice(0, MAX_LISTED_NAME_COUNT).map((name) => (
            <Tag key={name} icon="checkmark" color="success" label={name} />
          ))}
        </Row>
      )}
      <Button label={t('common.done')} onPress={formState.isDirty ? () => void submitAndClose() : onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  names: { flexWrap: 'wrap' },
});
