import type { ReactElement } from 'react';

import { TaskRow } from '@/components/tasks/TaskRow';
import { Avatar } from '@/components/ui/Avatar';
import { ProgressRing } from '@/components/ui/charts/ProgressRing';
import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { countDoneTasks, summarizeAssignment, type Assignment } from '@/lib/coach/assignments';
import { SIZES } from '@/theme/metrics';

type Props = { assignment: Assignment; onPress: () => void };

export function AssignmentRow({ assignment, onPress }: Props): ReactElement {
  const { t } = useTranslator();
  const { gradients } = useTheme();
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
      leading={
        <ProgressRing
          progress={doneCount / tasks.length}
          size={SIZES.touchTarget}
          strokeWidth={5}
          gradient={gradients.button}
        >
          <Icon name="people" size={18} color="primary" />
        </ProgressRing>
      }
      trailing={doneIcon}
      onPress={onPress}
    />
  );
}
