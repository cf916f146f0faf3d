import type { ReactElement } from 'react';

import { useTranslator } from '@/hooks/useTranslator';
import type { CoachTaskPage } from '@/services/api/generated/types.gen';

import { CoachActionHero } from './CoachActionHero';

type Props = { counts: Pick<CoachTaskPage, 'openCount' | 'overdueCount'>; onAssign: () => void };

export function AssignedTasksHero({ counts: { openCount, overdueCount }, onAssign }: Props): ReactElement {
  const { t } = useTranslator();
  const isAllDone = openCount + overdueCount === 0;

  return (
    <CoachActionHero
      title={isAllDone ? t('coach.tasks.allDone') : t('coach.tasks.openCount', { count: openCount })}
      message={
        overdueCount === 0 ? t('coach.tasks.noneOverdue') : t('coach.attention.overdueTasks', { count: overdueCount })
      }
      pose={isAllDone ? 'success' : 'focus'}
      action={{ label: t('coach.assign.action'), icon: 'add-circle', onPress: onAssign }}
    />
  );
}
