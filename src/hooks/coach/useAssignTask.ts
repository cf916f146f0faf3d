import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { useOverlays } from '@/hooks/useOverlays';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import { countUnmatchedTasks } from '@/lib/coach/coach-tasks';
import { deriveId } from '@/lib/ids';
import { assignTasks } from '@/services/api/generated/sdk.gen';
import type { CoachTaskFields, CoachTaskList } from '@/services/api/generated/types.gen';
import { invalidateCoachQueries, readCoachResponse } from '@/services/coach/coach-requests';

type Assignment = { fields: CoachTaskFields; studentIds: readonly string[] };

/** Task ids stay the same until a request succeeds, so a retry after a lost response assigns nothing twice. */
export function useAssignTask(): UseMutationResult<CoachTaskList, Error, Assignment> {
  const services = useServices();
  const { t } = useTranslator();
  const { showToast } = useOverlays();
  const [assignmentId, setAssignmentId] = useState(() => createUuid());

  return useMutation({
    mutationFn: ({ fields, studentIds }) => {
      const recipients = studentIds.map((studentId) => ({
        studentId,
        taskId: deriveId(`${assignmentId}/${studentId}`),
      }));
      return readCoachResponse(services, assignTasks({ client: services.client, body: { ...fields, recipients } }));
    },
    onSuccess: ({ tasks }, { fields }) => {
      const unmatchedCount = countUnmatchedTasks(fields, tasks);
      const message = t('coach.assign.assigned', { count: tasks.length });
      if (unmatchedCount === 0) showToast({ message });
      else
        showToast({ message: `${message}. ${t('coach.assign.unmatched', { count: unmatchedCount })}`, tone: 'danger' });
      setAssignmentId(createUuid());
    },
    onSettled: () => invalidateCoachQueries(services),
  });
}
