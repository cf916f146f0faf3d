import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useServices } from '@/hooks/useServices';
import type { LocalDate } from '@/lib/local-date';
import type { WeekActivities } from '@/lib/stats/week-stats';
import { COACH_POLL_INTERVAL_MS, fetchStudentWeek } from '@/services/coach/coach-requests';
import { COACH_QUERY_KEY } from '@/services/links/link-queries';

/** The previously selected week stays in `data` as a placeholder while `weekStart` loads. */
export function useStudentWeek(studentId: string, weekStart: LocalDate): UseQueryResult<WeekActivities> {
  const services = useServices();
  return useQuery({
    queryKey: [...COACH_QUERY_KEY, 'week', studentId, weekStart],
    queryFn: ({ signal }) => fetchStudentWeek(services, studentId, weekStart, signal),
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
    refetchInterval: COACH_POLL_INTERVAL_MS,
  });
}
