import { useMemo, type ReactElement } from 'react';

import { TaskFormFields } from '@/components/tasks/TaskFormFields';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useEditAssignedTask } from '@/hooks/coach/useEditAssignedTask';
import { useLinkedStudent } from '@/hooks/coach/useLinkedStudent';
import { useTaskForm } from '@/hooks/tasks/useTaskForm';
import { useTranslator } from '@/hooks/useTranslator';
import { getTaskCatalog } from '@/lib/coach/coach-tasks';
import { toStudyCatalog } from '@/lib/coach/student-sources';
import type { CoachTask } from '@/services/api/generated/types.gen';
import { toCoachTaskFields } from '@/services/coach/task-fields';

import { TaskSubmitError } from './TaskSubmitError';

type Props = { task: CoachTask; onClose: () => void };

export function EditAssignedTaskSheet({ task, onClose }: Props): ReactElement {
  const { t } = useTranslator();
  const { control, formState, handleSubmit } = useTaskForm(task);
  const { mutate, isPending, error } = useEditAssignedTask(task);
  const { data: student } = useLinkedStudent(task.studentId);
  // A save before the student's catalog loads must keep the task's subject and topic.
  const catalog = useMemo(() => (student ? toStudyCatalog(student) : getTaskCatalog(task)), [student, task]);
  const saveTask = handleSubmit((values) => mutate(toCoachTaskFields(values, catalog), { onSuccess: onClose }));

  return (
    <Sheet title={t('tasks.editTitle')} hasUnsavedChanges={formState.isDirty} onClose={onClose}>
      <Text color="textSubdued">{t('coach.tasks.editScope', { name: task.studentName })}</Text>
      <TaskFormFields control={control} readOnlyCatalog={catalog} />
      <TaskSubmitError
        hasInvalidFields={Object.keys(formState.errors).length > 0}
        requestError={error}
        notFoundKey="coach.tasks.missing"
      />
      <Button label={t('common.save')} isLoading={isPending} onPress={saveTask} />
    </Sheet>
  );
}
