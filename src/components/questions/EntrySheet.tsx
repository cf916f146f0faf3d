import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { QuestionCountFields } from '@/components/study/QuestionCountFields';
import { TargetField } from '@/components/study/TargetField';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { SaveButtonRow } from '@/components/ui/SaveButtonRow';
import { Sheet } from '@/components/ui/Sheet';
import { useEntryForm } from '@/hooks/questions/useEntryForm';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useTranslator } from '@/hooks/useTranslator';
import type { QuestionEntry, StudyTarget } from '@/lib/records';
import { SPACE } from '@/theme/metrics';

import { CountShortcuts } from './CountShortcuts';
import { RecentTargetChips } from './RecentTargetChips';
import { StudyDateField } from './StudyDateField';

type Props = { entry?: QuestionEntry; initialTarget?: StudyTarget; onClose: () => void };

/** Edits `entry`, or adds an entry for `initialTarget`, which defaults to the last target. */
export function EntrySheet({ entry, initialTarget, onClose }: Props): ReactElement {
  const { t } = useTranslator();
  const deleteWithUndo = useDeleteWithUndo();
  const { control, isDirty, saveAndClose, saveAndReset } = useEntryForm({ entry, initialTarget, onClose });

  function deleteEntry(id: string): void {
    onClose();
    deleteWithUndo('questionEntries', id, t('questions.entry.deleted'));
  }

  return (
    <Sheet
      title={t(entry ? 'questions.entry.editTitle' : 'questions.addEntry')}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
    >
      <Controller
        control={control}
        name="target"
        render={({ field: { value, onChange }, fieldState }) => (
          <View style={styles.target}>
            <TargetField value={value} onChange={onChange} errorMessage={fieldState.error?.message} />
            <RecentTargetChips value={value} onChange={onChange} />
          </View>
        )}
      />
      <Controller
        control={control}
        name="counts"
        render={({ field: { value, onChange }, formState }) => (
          <QuestionCountFields
            value={value}
            onChange={onChange}
            errors={formState.errors.counts}
            solvedShortcuts={<CountShortcuts value={value} onChange={onChange} />}
          />
        )}
      />
      <StudyDateField control={control} name="date" />
      {entry ? (
        <SaveButtonRow
          onSave={saveAndClose}
          onDelete={() => deleteEntry(entry.id)}
          deleteLabel={t('questions.entry.delete')}
        />
      ) : (
        <Row style={styles.buttons}>
          <Button label={t('questions.entry.addAnother')} icon="add" variant="secondary" onPress={saveAndReset} />
          <Button label={t('common.save')} onPress={saveAndClose} style={styles.saveButton} />
        </Row>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  target: { gap: SPACE.xs },
  buttons: { flexWrap: 'wrap' },
  saveButton: { flexGrow: 1 },
});
