import { useHaptics } from '@/hooks/useHaptics';
import { useOverlays } from '@/hooks/useOverlays';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import type { TrackedTask } from '@/lib/tasks/task-status';
import { restoreTaskCompletion, setTaskDone } from '@/services/tasks/task-actions';

/** Returns a function that completes an open task or reopens a done one, and offers to undo that. */
export function useTaskToggle(): (task: TrackedTask) => void {
  const services = useServices();
  const { t } = useTranslator();
  const { showToast } = useOverlays();
  const playHaptic = useHaptics();

  return (task) => {
    const wasDone = task.doneAt !== null;
    setTaskDone(services, task.id, !wasDone);
    playHaptic(wasDone ? 'tap' : 'success');
    showToast({
      message: t(wasDone ? 'tasks.reopened' : 'tasks.completed'),
      action: { label: t('common.undo'), onPress: () => restoreTaskCompletion(services, task) },
    });
  };
}
