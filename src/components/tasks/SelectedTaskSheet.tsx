import type { ReactElement } from 'react';

import { useAccountState } from '@/hooks/useAccountState';
import { useRecord } from '@/hooks/useRecord';
import { selectTask } from '@/services/tasks/task-selectors';

import { ReceivedTaskSheet } from './ReceivedTaskSheet';
import { TaskFormSheet } from './TaskFormSheet';

type Props = { taskId: string | null; onClose: () => void };

/** Opens the form for the student's own task and the read-only sheet for a coach's. */
export function SelectedTaskSheet({ taskId, onClose }: Props): ReactElement | null {
  const task = useAccountState((state) => selectTask(state, taskId));
  // Includes a deleted task, so that a deletion pulled by sync keeps the open form. Saving restores the task.
  const record = useRecord('tasks', taskId);
  if (record?.coachName === null) return <TaskFormSheet key={record.id} task={record} onClose={onClose} />;
  if (!task || task.coachName === null) return null;
  return <ReceivedTaskSheet task={task} coachName={task.coachName} onClose={onClose} />;
}
