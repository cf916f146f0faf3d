import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useOverlays } from '@/hooks/useOverlays';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import { editAssignedTask } from '@/services/api/generated/sdk.gen';
import type { CoachTask, CoachTaskFields } from '@/services/api/generated/types.gen';
import { invalidateCoachQueries, readCoachResponse } from '@/services/coach/coach-requests';

export function useEditAssignedTask({ id, studentId }: CoachTask): UseMutationResult<void, Error, CoachTaskFields> {
  const services = useServices();
  const { t } = useTranslator();
  const { showToast } = useOverlays();
  const path = { studentId, taskId: id };

  return useMutation({
    mutationFn: (body) => readCoachResponse(services, editAssignedTask({ client: services.client, path, body })),
    onSuccess: () => showToast({ message: t('common.saved') }),
    onSettled: () => invalidateCoachQueries(services),
  });
}
