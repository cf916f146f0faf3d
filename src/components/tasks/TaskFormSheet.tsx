import { useState, type ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';

import { SaveButtonRow } from '@/components/ui/SaveButtonRow';
import { Sheet } from '@/components/ui/Sheet';
import { useTaskForm } from '@/hooks/tasks/useTaskForm';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useOverlays } from '@/hooks/useOverlays';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import type { Task } from '@/lib/records';
import { saveOwnTask } from '@/services/tasks/task-actions';
import type { TaskValues } from '@/services/tasks/task-schema';

import { TaskFormFields } from './TaskFormFields';

type Props = { task?: Task; onClose: () => void };

/** Edits the student's own `task`, or adds one. */
export function TaskFormSheet({ task, onClose }: Props): ReactElement {
  const services = useServices();
  const { t } = useTranslator();
  const { showToast } = useOverlays();
  const deleteWithUndo = useDeleteWithUndo();
  const { control, formState, handleSubmit } = useTaskForm(task);
  // Assigned once, so that a second tap on Save writes the same record.
  const [taskId] = useState(() => task?.id ?? createUuid());

  function saveValues(values: TaskValues): void {
    saveOwnTask(services, taskId, values);
    showToast({ message: t(task ? 'common.saved' : 'tasks.added') });
    onClose();
  }

  function deleteOwnTask(): void {
    onClose();
    deleteWithUndo('tasks', taskId, t('tasks.deleted'));
  }

  return (
    <Sheet title={t(task ? 'tasks.editTitle' : 'tasks.add')} hasUnsavedChanges={formState.isDirty} onClose={onClose}>
      <TaskFormFields control={control} />
      <SaveButtonRow
        onSave={handleSubmit(saveValues)}
        onDelete={task && deleteOwnTask}
        deleteLabel={t('tasks.delete')}
      />
    </Sheet>
  );
}
