import type { ReactElement } from 'react';

import { MascotMessage } from '@/components/ui/MascotMessage';
import { useAccountState } from '@/hooks/useAccountState';
import { useTranslator } from '@/hooks/useTranslator';
import { selectDoneTasks } from '@/services/tasks/task-selectors';

type Props = { onAdd: () => void };

export function NoOpenTasks({ onAdd }: Props): ReactElement {
  const { t } = useTranslator();
  const hasDoneTasks = useAccountState((state) => selectDoneTasks(state, 1).length > 0);
  const stringGroup = hasDoneTasks ? 'allDone' : 'empty';

  return (
    <MascotMessage
      pose={hasDoneTasks ? 'success' : 'focus'}
      title={t(`tasks.${stringGroup}.title`)}
      message={t(`tasks.${stringGroup}.message`)}
      action={{ label: t('tasks.add'), icon: 'add', onPress: onAdd }}
    />
  );
}
