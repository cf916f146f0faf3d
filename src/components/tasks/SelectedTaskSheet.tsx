import type { ReactElement } from 'react';

import { useAccountState } from '@/hooks/useAccountState';
import { selectTask } from '@/services/tasks/task-selectors';

import { ReceivedTaskSheet } from './ReceivedTaskSheet';
import { TaskFormSheet } from './TaskFormSheet';

type Props = { taskId: string | null; onClose: () => void };

/** Opens the form for the student's own task and the read-only sheet for a coach's. Closed if the task is missing. */
export function SelectedTaskSheet({ taskId, onClose }: Props): ReactElement | null {
  const task = useAccountState((state) => selectTask(state, taskId));
  if (!task) return null;
  if (task.coachName === null) return <TaskFormSheet key={task.id} task={task} onClose={onClose} />;
  return <ReceivedTaskSheet task={task} coachName={task.coachName} onClose={onClose} />;
}
