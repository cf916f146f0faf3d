import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useLinks } from '@/hooks/links/useLinks';
import { useServices } from '@/hooks/useServices';
import type { LinkedStudentDetail } from '@/services/api/generated/types.gen';
import { COACH_POLL_INTERVAL_MS, fetchLinkedStudent } from '@/services/coach/coach-requests';
import { COACH_QUERY_KEY } from '@/services/links/link-queries';

/** `data` is null if the student is not linked. Nothing loads while `studentId` is undefined. */
export function useLinkedStudent(studentId: string | undefined): UseQueryResult<LinkedStudentDetail | null> {
  const services = useServices();
  // Keeps the links query active, since that query drops a removed student's cached data.
  useLinks();
  return useQuery({
    queryKey: [...COACH_QUERY_KEY, 'student', studentId],
    queryFn: studentId === undefined ? skipToken : ({ signal }) => fetchLinkedStudent(services, studentId, signal),
    enabled: useIsFocused(),
    refetchInterval: COACH_POLL_INTERVAL_MS,
  });
}
