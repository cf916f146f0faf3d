import { useMutation } from '@tanstack/react-query';

import { useServices } from './useServices';

/** Syncs and refetches every query on screen, for pull to refresh and retry buttons. */
export function useRefresh(): { isRefreshing: boolean; refreshData: () => void } {
  const { queryClient } = useServices();
  const mutation = useMutation({ mutationFn: () => queryClient.refetchQueries({ type: 'active' }) });
  return { isRefreshing: mutation.isPending, refreshData: () => mutation.mutate() };
}
