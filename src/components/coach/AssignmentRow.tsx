import type { ReactElement } from 'react';

import { TaskRow } from '@/components/tasks/TaskRow';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { useTranslator } from '@/hooks/useTranslator';
import { countDoneTasks, summarizeAssignment, type Assignment } from '@/lib/coach/assignments';

type Props = { assignment: Assignment; onPress: () => void };

export function AssignmentRow({ assignment, onPress }: Props): ReactElement {
  const { t } = useTranslator();
  const { template, tasks } = assignment;
  const doneCount = countDoneTasks(assignment);
  const doneIcon = doneCount === tasks.length && <Icon name="checkmark-circle" color="success" />;

  return tasks.length === 1 ? (
    <TaskRow
      task={template}
      details={[template.studentName]}
      leading={<Avatar name={template.studentName} />}
      trailing={doneIcon}
      onPress={onPress}
    />
  ) : (
    <TaskRow
      task={summarizeAssignment(assignment)}
      details={[
        t('coach.recipients.count', { count: tasks.length }),
        doneCount > 0 && t('coach.tasks.doneCount', { count: doneCount }),
      ]}
      leading={<IconTile icon="people" />}
      trailing={doneIcon}
      onPress={onPress}
    />
  );
}
