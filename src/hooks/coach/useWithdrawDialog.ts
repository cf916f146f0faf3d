import { useMutation } from '@tanstack/react-query';

import { useOverlays } from '@/hooks/useOverlays';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import { countDoneTasks, type Assignment } from '@/lib/coach/assignments';
import { getErrorMessageKey } from '@/services/api/error-messages';
import { withdrawAssignedTasks } from '@/services/api/generated/sdk.gen';
import type { CoachTask } from '@/services/api/generated/types.gen';
import { invalidateCoachQueries, readCoachResponse } from '@/services/coach/coach-requests';
import { toTaskParams } from '@/services/coach/task-fields';

/** `confirmWithdrawal` asks first. If only some recipients are done, it also offers to keep their tasks. */
export function useWithdrawDialog(
  assignment: Assignment,
  onWithdrawn: () => void,
): { isWithdrawing: boolean; confirmWithdrawal: () => void } {
  const services = useServices();
  const { t } = useTranslator();
  const { showDialog, showToast } = useOverlays();
  const { mutate, isPending } = useMutation({
    mutationFn: (tasks: readonly CoachTask[]) => {
      const body = { recipients: tasks.map(toTaskParams) };
      return readCoachResponse(services, withdrawAssignedTasks({ client: services.client, body }));
    },
    onSuccess: () => showToast({ message: t('coach.tasks.withdrawn') }),
    onError: (error) =>
      showToast({ message: t(getErrorMessageKey(error, { not_found: 'coach.tasks.missing' })), tone: 'danger' }),
    onSettled: () => invalidateCoachQueries(services),
  });

  function confirmWithdrawal(): void {
    const { tasks, template } = assignment;
    const unfinishedTasks = tasks.filter(({ status }) => status !== 'done');
    const choices = [{ label: t('coach.tasks.withdrawConfirm', { count: tasks.length }), tasks }];
    if (unfinishedTasks.length > 0 && countDoneTasks(assignment) > 0) {
      choices.push({
        label: t('coach.tasks.withdrawUnfinished', { count: unfinishedTasks.length }),
        tasks: unfinishedTasks,
      });
    }
    showDialog({
      title: t('coach.tasks.withdrawTitle'),
      message: t('coach.tasks.withdrawMessage', { count: tasks.length, name: template.studentName }),
      actions: choices.map((choice) => ({
        label: choice.label,
        variant: 'danger',
        onPress: () => mutate(choice.tasks, { onSuccess: onWithdrawn }),
      })),
    });
  }

  return { isWithdrawing: isPending, confirmWithdrawal };
}
