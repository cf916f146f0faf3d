import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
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
      <Row>
        {task && (
          <Button
            label={t('common.delete')}
            accessibilityLabel={t('tasks.delete')}
            icon="trash"
            variant="danger"
            onPress={deleteOwnTask}
          />
        )}
        <Button label={t('common.save')} onPress={handleSubmit(saveValues)} style={styles.saveButton} />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  saveButton: { flex: 1 },
});
