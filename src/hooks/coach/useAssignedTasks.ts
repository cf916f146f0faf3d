import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';

import { useServices } from '@/hooks/useServices';
import { listAssignedTasks } from '@/services/api/generated/sdk.gen';
import type { CoachTask, CoachTaskPage, CoachTaskStatus } from '@/services/api/generated/types.gen';
import { COACH_POLL_INTERVAL_MS, readCoachResponse } from '@/services/coach/coach-requests';
import { COACH_QUERY_KEY } from '@/services/links/link-queries';

type AssignedTasks = {
  query: { data: CoachTask[] | undefined; error: Error | null };
  /** Unlike `query.data`, the previous counts stay while another filter loads. */
  counts: Pick<CoachTaskPage, 'openCount' | 'overdueCount'> | undefined;
  loadNextPage: () => void;
};

/** Pages through the coach's tasks, newest first. An undefined `status` or `studentId` matches all. */
export function useAssignedTasks(status: CoachTaskStatus | undefined, studentId: string | undefined): AssignedTasks {
  const services = useServices();
  const { data, error, isPlaceholderData, hasNextPage, fetchNextPage, isFetchingNextPage } = useInfiniteQuery({
    queryKey: [...COACH_QUERY_KEY, 'assignedTasks', { status, studentId }],
    queryFn: ({ pageParam, signal }) => {
      const query = { status, studentId, cursor: pageParam || undefined };
      return readCoachResponse(services, listAssignedTasks({ client: services.client, query, signal }));
    },
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
    refetchInterval: COACH_POLL_INTERVAL_MS,
  });
  const tasks = useMemo(() => data?.pages.flatMap((page) => page.tasks), [data]);

  return {
    query: { data: isPlaceholderData ? undefined : tasks, error },
    counts: data?.pages[0],
    loadNextPage: () => {
      if (hasNextPage && !isFetchingNextPage) void fetchNextPage();
    },
  };
}
