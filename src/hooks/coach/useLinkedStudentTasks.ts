import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useServices } from '@/hooks/useServices';
import { sortStudentTasks } from '@/lib/coach/coach-tasks';
import { listStudentTasks } from '@/services/api/generated/sdk.gen';
import type { CoachTask } from '@/services/api/generated/types.gen';
import { COACH_POLL_INTERVAL_MS, readCoachResponse } from '@/services/coach/coach-requests';
import { COACH_QUERY_KEY } from '@/services/links/link-queries';

/** Returns all tasks of `studentId`, including the student's own and those of other coaches. */
export function useLinkedStudentTasks(studentId: string): UseQueryResult<CoachTask[]> {
  const services = useServices();
  return useQuery({
    queryKey: [...COACH_QUERY_KEY, 'studentTasks', studentId],
    queryFn: async ({ signal }) => {
      const request = listStudentTasks({ client: services.client, path: { studentId }, signal });
      return sortStudentTasks((await readCoachResponse(services, request)).tasks);
    },
    enabled: useIsFocused(),
    refetchInterval: COACH_POLL_INTERVAL_MS,
  });
}
