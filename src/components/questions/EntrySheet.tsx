import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { QuestionCountFields } from '@/components/study/QuestionCountFields';
import { TargetField } from '@/components/study/TargetField';
import { SaveButtonRow } from '@/components/ui/SaveButtonRow';
import { Sheet } from '@/components/ui/Sheet';
import { useEntryForm } from '@/hooks/questions/useEntryForm';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useTranslator } from '@/hooks/useTranslator';
import type { QuestionEntry, StudyTarget } from '@/lib/records';
import { SPACE } from '@/theme/metrics';

import { RecentTargetChips } from './RecentTargetChips';
import { SolvedShortcuts } from './SolvedShortcuts';
import { StudyDateField } from './StudyDateField';

type Props = { entry?: QuestionEntry; initialTarget?: StudyTarget; onClose: () => void };

/** Edits `entry`, or adds an entry for `initialTarget`, which defaults to the last target. */
export function EntrySheet({ entry, initialTarget, onClose }: Props): ReactElement {
  const { t } = useTranslator();
  const deleteWithUndo = useDeleteWithUndo();
  const { control, isDirty, submitForm } = useEntryForm({ entry, initialTarget, onSaved: onClose });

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
            solvedShortcuts={
              <SolvedShortcuts value={value.solved} onChange={(solved) => onChange({ ...value, solved })} />
            }
          />
        )}
      />
      <StudyDateField control={control} name="date" />
      <SaveButtonRow
        onSave={submitForm}
        onDelete={entry && (() => deleteEntry(entry.id))}
        deleteLabel={t('questions.entry.delete')}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  target: { gap: SPACE.xs },
});
