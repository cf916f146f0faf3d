import type { ReactElement } from 'react';

import { TaskRow } from '@/components/tasks/TaskRow';
import { IconTile } from '@/components/ui/IconTile';
import { useTaskAuthor } from '@/hooks/coach/useTaskAuthor';
import type { CoachTask } from '@/services/api/generated/types.gen';

import { TASK_STATUS_ICONS } from './task-status-icons';

type Props = { task: CoachTask; onPress: () => void };

export function LinkedStudentTaskRow({ task, onPress }: Props): ReactElement {
  const { label } = useTaskAuthor(task);
  return (
    <TaskRow
      task={task}
      details={[label]}
      leading={<IconTile {...TASK_STATUS_ICONS[task.status]} />}
      onPress={onPress}
    />
  );
}
