import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useServices } from '@/hooks/useServices';
import type { LinkSummary } from '@/services/api/generated/types.gen';
import { fetchLinks, LINKS_QUERY_KEY } from '@/services/links/link-queries';

const DEFAULT_POLL_INTERVAL_MS = 30_000;

/** Returns the account's coaches or students, latest conversation first. Polls only while the screen is focused. */
export function useLinks(pollIntervalMs = DEFAULT_POLL_INTERVAL_MS): UseQueryResult<LinkSummary[]> {
  const services = useServices();
  return useQuery({
    queryKey: LINKS_QUERY_KEY,
    queryFn: ({ signal }) => fetchLinks(services, signal),
    enabled: useIsFocused(),
    refetchInterval: pollIntervalMs,
  });
}
