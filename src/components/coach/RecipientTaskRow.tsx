import type { ReactElement } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useTranslator } from '@/hooks/useTranslator';
import { joinDetails } from '@/lib/join-details';
import type { CoachTask } from '@/services/api/generated/types.gen';

import { TASK_STATUS_ICONS } from './task-status-icons';

type Props = { task: CoachTask; onPress: () => void };

export function RecipientTaskRow({ task, onPress }: Props): ReactElement {
  const { t } = useTranslator();
  const { studentName, status, solvedCount: solved, targetQuestionCount: target } = task;
  const { icon, color } = TASK_STATUS_ICONS[status];

  return (
    <ListRow
      title={studentName}
      subtitle={joinDetails([
        t(`coach.tasks.statuses.${status}`),
        target !== null && t('tasks.progress', { solved, target }),
      ])}
      leading={<Avatar name={studentName} />}
      trailing={<Icon name={icon} color={color} />}
      onPress={onPress}
    />
  );
}
