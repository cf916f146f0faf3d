import { useEffect, useEffectEvent, useRef } from 'react';

import { useAccountState } from '@/hooks/useAccountState';
import { useOverlays } from '@/hooks/useOverlays';
import { useTranslator } from '@/hooks/useTranslator';
import type { TrackedTask } from '@/lib/tasks/task-status';
import { selectTasksAtTarget } from '@/services/tasks/progress-selectors';
import { selectOpenTasks } from '@/services/tasks/task-selectors';

import { useTaskToggle } from './useTaskToggle';

/** Offers to complete a task at the moment that logged questions reach its target. Call it once. */
export function useTargetReachedToast(): void {
  const { t } = useTranslator();
  const { showToast } = useOverlays();
  const toggleTask = useTaskToggle();
  const openTasks = useAccountState(selectOpenTasks);
  const tasksAtTarget = useAccountState(selectTasksAtTarget);
  const previousTasksBelowTarget = useRef<TrackedTask[]>([]);

  const offerCompletion = useEffectEvent((task: TrackedTask) =>
    showToast({
      message: t('tasks.targetReached', { title: task.title }),
      action: { label: t('tasks.complete'), onPress: () => toggleTask(task) },
    }),
  );

  useEffect(() => {
    const reachedTask = tasksAtTarget.find((task) => previousTasksBelowTarget.current.includes(task));
    previousTasksBelowTarget.current = openTasks.filter((task) => !tasksAtTarget.includes(task));
    if (reachedTask) offerCompletion(reachedTask);
  }, [openTasks, tasksAtTarget]);
}
