import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import { countUnmatchedTasks } from '@/lib/coach/coach-tasks';
import { deriveId } from '@/lib/ids';
import { assignTasks } from '@/services/api/generated/sdk.gen';
import type { CoachTaskFields, CoachTaskList } from '@/services/api/generated/types.gen';
import { invalidateCoachQueries, readCoachResponse } from '@/services/coach/coach-requests';

import { useTaskSavedToast } from './useTaskSavedToast';

type AssignmentInput = { fields: CoachTaskFields; studentIds: readonly string[] };

/** Task ids stay the same until a request succeeds, so a retry after a lost response assigns nothing twice. */
export function useAssignTask(): UseMutationResult<CoachTaskList, Error, AssignmentInput> {
  const services = useServices();
  const { t } = useTranslator();
  const showSavedToast = useTaskSavedToast();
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
      showSavedToast(t('coach.assign.assigned', { count: tasks.length }), countUnmatchedTasks(fields, tasks));
      setAssignmentId(createUuid());
    },
    onSettled: () => invalidateCoachQueries(services),
  });
}
