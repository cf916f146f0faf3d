import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { parseISO } from 'date-fns';
import { useIsFocused } from 'expo-router';

import { useServices } from '@/hooks/useServices';
import { sortStudentTasks } from '@/lib/coach/coach-tasks';
import type { LocalDate } from '@/lib/local-date';
import { listStudentTasks } from '@/services/api/generated/sdk.gen';
import type { CoachTask } from '@/services/api/generated/types.gen';
import { COACH_POLL_INTERVAL_MS, readCoachResponse } from '@/services/coach/coach-requests';
import { COACH_QUERY_KEY } from '@/services/links/link-queries';

/**
 * Returns the unfinished tasks of `studentId`, including the student's own and those of other coaches, and the tasks
 * done since the date `doneSince`, by default in the last 30 days.
 */
export function useLinkedStudentTasks(studentId: string, doneSince?: LocalDate): UseQueryResult<CoachTask[]> {
  const services = useServices();
  return useQuery({
    queryKey: [...COACH_QUERY_KEY, 'studentTasks', studentId, doneSince],
    queryFn: async ({ signal }) => {
      const query = { doneSince: doneSince && parseISO(doneSince).toISOString() };
      const request = listStudentTasks({ client: services.client, path: { studentId }, query, signal });
      return sortStudentTasks((await readCoachResponse(services, request)).tasks);
    },
    enabled: useIsFocused(),
    refetchInterval: COACH_POLL_INTERVAL_MS,
  });
}
