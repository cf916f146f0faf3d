import type { ReactElement } from 'react';

import { TaskFormFields } from '@/components/tasks/TaskFormFields';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useEditAssignmentForm } from '@/hooks/coach/useEditAssignmentForm';
import { useTranslator } from '@/hooks/useTranslator';
import type { Assignment } from '@/lib/coach/assignments';

import { TaskSubmitError } from './TaskSubmitError';

type Props = { assignment: Assignment; onClose: () => void };

export function EditAssignmentSheet({ assignment, onClose }: Props): ReactElement {
  const { t } = useTranslator();
  const { form, catalog, isPending, error, saveAssignment } = useEditAssignmentForm(assignment, onClose);
  const { errors, isDirty } = form.formState;
  const { template, tasks } = assignment;

  return (
    <Sheet title={t('tasks.editTitle')} hasUnsavedChanges={isDirty} onClose={onClose}>
      <Text color="textSubdued">{t('coach.tasks.editScope', { count: tasks.length, name: template.studentName })}</Text>
      <TaskFormFields control={form.control} readOnlyCatalog={catalog} />
      <TaskSubmitError
        hasInvalidFields={Object.keys(errors).length > 0}
        requestError={error}
        notFoundKey={tasks.length === 1 ? 'coach.tasks.missing' : 'coach.assign.unlinked'}
      />
      <Button label={t('common.save')} isLoading={isPending} onPress={saveAssignment} />
    </Sheet>
  );
}
