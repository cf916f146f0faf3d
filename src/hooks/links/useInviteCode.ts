import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useOverlays } from '@/hooks/useOverlays';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import { getErrorMessageKey } from '@/services/api/error-messages';
import { createInviteCode, getInviteCode } from '@/services/api/generated/sdk.gen';
import type { InviteCode } from '@/services/api/generated/types.gen';
import { LIVE_POLL_INTERVAL_MS } from '@/services/links/link-queries';

const QUERY_KEY = ['inviteCode'];

type InviteCodeControls = {
  /** `data` is null when the student has no live code. */
  query: UseQueryResult<InviteCode | null>;
  isCreating: boolean;
  /** Replaces the live code, if there is one. */
  createCode: () => void;
};

/** Polls while a live code is on screen, so that it disappears once it is used or expires. */
export function useInviteCode(): InviteCodeControls {
  const { client, queryClient } = useServices();
  const { t } = useTranslator();
  const { showToast } = useOverlays();
  const query = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async ({ signal }) => (await getInviteCode({ client, signal })).data.inviteCode,
    enabled: useIsFocused(),
    refetchInterval: ({ state }) => (state.data ? LIVE_POLL_INTERVAL_MS : false),
  });
  const { isPending, mutate } = useMutation({
    mutationFn: () => createInviteCode({ client }),
    onSuccess: async ({ data }) => {
      // A response that is still in flight would bring back the replaced code.
      await queryClient.cancelQueries({ queryKey: QUERY_KEY });
      queryClient.setQueryData(QUERY_KEY, data);
    },
    onError: (error) => showToast({ message: t(getErrorMessageKey(error)), tone: 'danger' }),
  });

  return { query, isCreating: isPending, createCode: () => mutate() };
}
