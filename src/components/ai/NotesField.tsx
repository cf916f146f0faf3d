import type { ReactElement } from 'react';
import { useWatch, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FormTextField } from '@/components/ui/FormTextField';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/hooks/useTranslator';
import { MAX_NOTES_LENGTH } from '@/lib/ai/note-chunks';
import { TEXT_STYLES } from '@/theme/typography';

type Props<Input extends FieldValues, Output> = {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
};

/** Has no `maxLength`: a longer paste is kept and refused with a message, never cut. */
export function NotesField<Input extends FieldValues, Output>({ control, name }: Props<Input, Output>): ReactElement {
  const { t } = useTranslator();
  const notes: string = useWatch({ control, name });
  const { length } = notes.trim();
  // The field scrolls inside, and stays short enough to fit between the header and the keyboard.
  const height = useWindowDimensions().height / 4;

  return (
    <View style={styles.field}>
      <Row style={styles.labels}>
        <Text variant="caption" color="textSubdued" aria-hidden>
          {t('ai.notes.label')}
        </Text>
        <Text variant="caption" color={length > MAX_NOTES_LENGTH ? 'danger' : 'textSubdued'}>
          {t('ai.notes.counter', { length, max: MAX_NOTES_LENGTH })}
        </Text>
      </Row>
      <FormTextField
        control={control}
        name={name}
        label={t('ai.notes.label')}
        isLabelHidden
        placeholder={t('ai.notes.placeholder')}
        multiline
        style={[TEXT_STYLES.body, { height }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labels: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
