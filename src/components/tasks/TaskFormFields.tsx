import type { ReactElement } from 'react';
import { Controller, type Control } from 'react-hook-form';

import { TargetField } from '@/components/study/TargetField';
import { FormNumberStepper } from '@/components/ui/FormNumberStepper';
import { FormTextField } from '@/components/ui/FormTextField';
import { useTranslator } from '@/hooks/useTranslator';
import type { StudyCatalog } from '@/lib/study-catalog';
import { QUESTION_TARGET_RANGE, type TaskInput, type TaskValues } from '@/services/tasks/task-schema';

import { DueDateField } from './DueDateField';

const QUESTION_TARGET_STEP = 10;

type Props = {
  control: Control<TaskInput, unknown, TaskValues>;
  /** A coach passes the student's catalog. */
  readOnlyCatalog?: StudyCatalog;
};

export function TaskFormFields({ control, readOnlyCatalog }: Props): ReactElement {
  const { t } = useTranslator();

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('tasks.form.title')}
        placeholder={t('tasks.form.titlePlaceholder')}
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="dueDate"
        render={({ field: { value, onChange } }) => <DueDateField value={value} onChange={onChange} />}
      />
      <Controller
        control={control}
        name="target"
        render={({ field: { value, onChange } }) => (
          <TargetField
            value={value}
            readOnlyCatalog={readOnlyCatalog}
            onChange={onChange}
            onClear={() => onChange(null)}
          />
        )}
      />
      <FormNumberStepper
        control={control}
        name="targetQuestionCount"
        label={t('tasks.form.target')}
        caption={t('tasks.form.targetCaption')}
        range={QUESTION_TARGET_RANGE}
        step={QUESTION_TARGET_STEP}
        color="questions"
      />
      <FormTextField
        control={control}
        name="note"
        label={t('tasks.form.note')}
        placeholder={t('tasks.form.notePlaceholder')}
        multiline
      />
    </>
  );
}
