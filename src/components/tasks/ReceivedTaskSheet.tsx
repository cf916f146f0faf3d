import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useTargetDetails } from '@/hooks/study/useTargetDetails';
import { useTaskSummary } from '@/hooks/tasks/useTaskSummary';
import { useTaskToggle } from '@/hooks/tasks/useTaskToggle';
import { useTranslator } from '@/hooks/useTranslator';
import type { TrackedTask } from '@/lib/tasks/task-status';

import { TaskFacts } from './TaskFacts';

type Props = { task: TrackedTask; coachName: string; onClose: () => void };

/** A coach's task, which the student can only complete or reopen. */
export function ReceivedTaskSheet({ task, coachName, onClose }: Props): ReactElement {
  const { t } = useTranslator();
  const toggleTask = useTaskToggle();
  const summary = useTaskSummary(task);
  const { subject, topic } = useTargetDetails(task);

  function toggleAndClose(): void {
    onClose();
    toggleTask(task);
  }

  return (
    <Sheet title={t('tasks.coachTask.title')} onClose={onClose}>
      <TaskFacts task={summary} subject={subject} topic={topic} />
      {task.doneAt === null ? (
        <Button label={t('tasks.complete')} icon="checkmark" onPress={toggleAndClose} />
      ) : (
        <Button label={t('tasks.reopen')} icon="arrow-undo" variant="secondary" onPress={toggleAndClose} />
      )}
      <Text variant="caption" color="textSubdued" isCentered>
        {t('tasks.coachTask.explanation', { name: coachName })}
      </Text>
    </Sheet>
  );
}
