import { useMutation, useQuery, type MutationStatus, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';

import { useAccountState } from '@/hooks/useAccountState';
import { useLocalValue } from '@/hooks/useLocalValue';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import { listThreadItems, type ThreadItem } from '@/lib/messages/thread-items';
import { getThreadQueryKey, LIVE_POLL_INTERVAL_MS } from '@/services/links/link-queries';
import { UNSENT_MESSAGES } from '@/services/messages/local-messages';
import { fetchThread, loadOlderPage, markMessagesRead, type CachedThread } from '@/services/messages/thread-requests';

type Thread = {
  query: UseQueryResult<CachedThread>;
  items: ThreadItem[];
  olderPageStatus: MutationStatus;
  loadOlderMessages: () => void;
};

/** Polls the thread and marks its messages as read, both only while the screen is focused. */
export function useThread(linkId: string): Thread {
  const services = useServices();
  const isFocused = useIsFocused();
  const today = useToday();
  const accountId = useAccountState((state) => state.accountId);
  const unsentMessages = useLocalValue(UNSENT_MESSAGES);
  const query = useQuery({
    queryKey: getThreadQueryKey(linkId),
    queryFn: ({ signal }) => fetchThread(services, linkId, signal),
    enabled: isFocused,
    refetchInterval: ({ state }) => state.data !== null && LIVE_POLL_INTERVAL_MS,
  });
  const { data: thread, dataUpdatedAt } = query;

  const { mutate: markRead } = useMutation({ mutationFn: (id: string) => markMessagesRead(services, linkId, id) });
  const lastReceivedMessage = thread?.messages.find(({ senderId }) => senderId !== accountId);
  const unreadMessageId = lastReceivedMessage?.readAt === null ? lastReceivedMessage.id : null;
  // `dataUpdatedAt` repeats a failed request after the next poll.
  useEffect(() => {
    if (isFocused && unreadMessageId !== null) markRead(unreadMessageId);
  }, [isFocused, unreadMessageId, dataUpdatedAt, markRead]);

  const olderPage = useMutation({ mutationFn: (cursor: string) => loadOlderPage(services, linkId, cursor) });
  function loadOlderMessages(): void {
    if (thread?.nextCursor && !olderPage.isPending) olderPage.mutate(thread.nextCursor);
  }

  const items = useMemo(() => {
    const unsentInThread = unsentMessages.filter((message) => message.linkId === linkId);
    return listThreadItems(thread?.messages ?? [], unsentInThread, accountId, today);
  }, [thread, unsentMessages, linkId, accountId, today]);

  return { query, items, olderPageStatus: olderPage.status, loadOlderMessages };
}
