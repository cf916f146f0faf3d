import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useServices } from '@/hooks/useServices';
import { summarizeStudents, type StudentSummary } from '@/lib/coach/student-summaries';
import { getCoachDashboard } from '@/services/api/generated/sdk.gen';
import { COACH_POLL_INTERVAL_MS } from '@/services/coach/coach-requests';
import { COACH_QUERY_KEY } from '@/services/links/link-queries';

export function useStudentSummaries(): UseQueryResult<StudentSummary[]> {
  const { client } = useServices();
  return useQuery({
    queryKey: [...COACH_QUERY_KEY, 'dashboard'],
    queryFn: async ({ signal }) => (await getCoachDashboard({ client, signal })).data,
    select: summarizeStudents,
    enabled: useIsFocused(),
    refetchInterval: COACH_POLL_INTERVAL_MS,
  });
}
