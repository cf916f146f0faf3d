import { useMutation } from '@tanstack/react-query';

import { useOverlays } from '@/hooks/useOverlays';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import { getErrorMessageKey } from '@/services/api/error-messages';
import { withdrawAssignedTask } from '@/services/api/generated/sdk.gen';
import type { CoachTask } from '@/services/api/generated/types.gen';
import { invalidateCoachQueries, readCoachResponse } from '@/services/coach/coach-requests';

/** `confirmWithdrawal` asks first, then removes `task` from the student's list. */
export function useWithdrawDialog(
  task: CoachTask,
  onWithdrawn: () => void,
): { isWithdrawing: boolean; confirmWithdrawal: () => void } {
  const services = useServices();
  const { t } = useTranslator();
  const { showDialog, showToast } = useOverlays();
  const path = { studentId: task.studentId, taskId: task.id };
  const { mutate, isPending } = useMutation({
    mutationFn: () => readCoachResponse(services, withdrawAssignedTask({ client: services.client, path })),
    onSuccess: () => showToast({ message: t('coach.tasks.withdrawn') }),
    onError: (error) =>
      showToast({ message: t(getErrorMessageKey(error, { not_found: 'coach.tasks.missing' })), tone: 'danger' }),
    onSettled: () => invalidateCoachQueries(services),
  });

  function confirmWithdrawal(): void {
    const onPress = (): void => mutate(undefined, { onSuccess: onWithdrawn });
    showDialog({
      title: t('coach.tasks.withdrawTitle'),
      message: t('coach.tasks.withdrawMessage', { name: task.studentName }),
      actions: [{ label: t('coach.tasks.withdrawConfirm'), variant: 'danger', onPress }],
    });
  }

  return { isWithdrawing: isPending, confirmWithdrawal };
}
