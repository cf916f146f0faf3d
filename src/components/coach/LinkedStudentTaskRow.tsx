import type { ReactElement } from 'react';

import { TaskRow } from '@/components/tasks/TaskRow';
import { IconTile } from '@/components/ui/IconTile';
import { useTaskAuthor } from '@/hooks/coach/useTaskAuthor';
import type { CoachTask } from '@/services/api/generated/types.gen';

const STATUS_TILES = {
  open: { icon: 'hourglass', color: 'primary' },
  overdue: { icon: 'alert-circle', color: 'danger' },
  done: { icon: 'checkmark-circle', color: 'success' },
} as const;

type Props = { task: CoachTask; onPress: () => void };

export function LinkedStudentTaskRow({ task, onPress }: Props): ReactElement {
  const { label } = useTaskAuthor(task);
  return (
    <TaskRow task={task} details={[label]} leading={<IconTile {...STATUS_TILES[task.status]} />} onPress={onPress} />
  );
}
