import { useState, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { QuestionCountFields } from '@/components/study/QuestionCountFields';
import { TargetField } from '@/components/study/TargetField';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { SaveButtonRow } from '@/components/ui/SaveButtonRow';
import { Sheet } from '@/components/ui/Sheet';
import { useSessionForm } from '@/hooks/history/useSessionForm';
import { useTranslator } from '@/hooks/useTranslator';
import type { FocusSession } from '@/lib/records';

import { SessionTimeFields } from './SessionTimeFields';

type Props = { session?: FocusSession; onClose: () => void };

/** Edits `session`, or adds time that was studied away from the phone. */
export function SessionSheet({ session, onClose }: Props): ReactElement {
  const { t } = useTranslator();
  const { control, isDirty, hasStoredQuestions, submitForm, deleteSession } = useSessionForm(session, onClose);
  const [areCountsVisible, setAreCountsVisible] = useState(hasStoredQuestions);

  return (
    <Sheet title={t(session ? 'history.edit' : 'history.add')} hasUnsavedChanges={isDirty} onClose={onClose}>
      <Controller
        control={control}
        name="target"
        render={({ field, fieldState }) => (
          <TargetField value={field.value} onChange={field.onChange} errorMessage={fieldState.error?.message} />
        )}
      />
      <SessionTimeFields control={control} />
      {areCountsVisible ? (
        <Controller
          control={control}
          name="counts"
          render={({ field, formState }) => (
            <QuestionCountFields value={field.value} onChange={field.onChange} errors={formState.errors.counts} />
          )}
        />
      ) : (
        <Button
          icon="add"
          label={t('history.form.addQuestions')}
          variant="secondary"
          isCompact
          onPress={() => setAreCountsVisible(true)}
        />
      )}
      <FormTextField
        control={control}
        name="note"
        label={t('history.form.note')}
        placeholder={t('history.form.notePlaceholder')}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
      />
      <SaveButtonRow onSave={submitForm} onDelete={session && deleteSession} />
    </Sheet>
  );
}
