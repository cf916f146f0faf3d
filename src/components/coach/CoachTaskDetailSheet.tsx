import type { ReactElement } from 'react';

import { TaskFacts } from '@/components/tasks/TaskFacts';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useTaskAuthor } from '@/hooks/coach/useTaskAuthor';
import { useTranslator } from '@/hooks/useTranslator';
import { toAssignment, type Assignment } from '@/lib/coach/assignments';
import type { CoachTask } from '@/services/api/generated/types.gen';

import { AssignmentActions } from './AssignmentActions';

type Props = { task: CoachTask; onEdit: (assignment: Assignment) => void; onClose: () => void };

export function CoachTaskDetailSheet({ task, onEdit, onClose }: Props): ReactElement {
  const { t } = useTranslator();
  const author = useTaskAuthor(task);

  return (
    <Sheet title={task.studentName} onClose={onClose}>
      <TaskFacts task={task} subject={task.subject} topic={task.topic} />
      {author.isOwnTask ? (
        <AssignmentActions assignment={toAssignment(task)} onEdit={onEdit} onWithdrawn={onClose} />
      ) : (
        <Text variant="caption" color="textSubdued" isCentered>
          {t('coach.tasks.readOnly', { author: author.label })}
        </Text>
      )}
    </Sheet>
  );
}
