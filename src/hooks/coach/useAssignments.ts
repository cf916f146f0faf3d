import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';

import { useServices } from '@/hooks/useServices';
import { dropPartialAssignment, groupAssignments, type Assignment } from '@/lib/coach/assignments';
import { listAssignedTasks } from '@/services/api/generated/sdk.gen';
import type { CoachTaskPage, CoachTaskStatus } from '@/services/api/generated/types.gen';
import { COACH_POLL_INTERVAL_MS, readCoachResponse } from '@/services/coach/coach-requests';
import { COACH_QUERY_KEY } from '@/services/links/link-queries';

/** Equals the most recipients of one assignment, as `dropPartialAssignment` requires. */
const TASK_PAGE_SIZE = 200;

type Assignments = {
  query: { data: Assignment[] | undefined; error: Error | null };
  /** Unlike `query.data`, the previous counts stay while another filter loads. */
  counts: Pick<CoachTaskPage, 'openCount' | 'overdueCount'> | undefined;
  loadNextPage: () => void;
};

/** Pages through the coach's assignments, newest first. Each holds only its tasks that match the defined filters. */
export function useAssignments(status: CoachTaskStatus | undefined, studentId: string | undefined): Assignments {
  const services = useServices();
  const { data, error, isPlaceholderData, hasNextPage, fetchNextPage, isFetchingNextPage } = useInfiniteQuery({
    queryKey: [...COACH_QUERY_KEY, 'assignedTasks', { status, studentId }],
    queryFn: ({ pageParam, signal }) => {
      const query = { status, studentId, cursor: pageParam || undefined, limit: TASK_PAGE_SIZE };
      return readCoachResponse(services, listAssignedTasks({ client: services.client, query, signal }));
    },
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
    refetchInterval: COACH_POLL_INTERVAL_MS,
  });
  const assignments = useMemo(() => {
    const tasks = data?.pages.flatMap((page) => page.tasks);
    return tasks && groupAssignments(hasNextPage ? dropPartialAssignment(tasks) : tasks);
  }, [data, hasNextPage]);

  return {
    query: { data: isPlaceholderData ? undefined : assignments, error },
    counts: data?.pages[0],
    loadNextPage: () => {
      if (hasNextPage && !isFetchingNextPage) void fetchNextPage();
    },
  };
}
