import { useState, type ReactElement } from 'react';

import type { CoachTask } from '@/services/api/generated/types.gen';

import { CoachTaskDetailSheet } from './CoachTaskDetailSheet';
import { EditAssignedTaskSheet } from './EditAssignedTaskSheet';

type Props = { task: CoachTask | undefined; onClose: () => void };

/** Shows the details of `task`, then its form. The form keeps its own copy, so that a list reload loses no input. */
export function CoachTaskSheets({ task, onClose }: Props): ReactElement | null {
  const [editedTask, setEditedTask] = useState<CoachTask>();

  function startEditing(): void {
    setEditedTask(task);
    onClose();
  }

  if (editedTask) return <EditAssignedTaskSheet task={editedTask} onClose={() => setEditedTask(undefined)} />;
  return task ? <CoachTaskDetailSheet task={task} onEdit={startEditing} onClose={onClose} /> : null;
}
