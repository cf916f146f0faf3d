import type { UnsentMessage } from '@/lib/messages/thread-items';
import { appendOlderPage, mergeNewestPage } from '@/lib/messages/thread-pages';
import { getErrorCode } from '@/services/api/api-errors';
import { listMessages, markThreadRead, sendThreadMessage } from '@/services/api/generated/sdk.gen';
import type { MessagePage } from '@/services/api/generated/types.gen';
import type { Services } from '@/services/create-services';
import { dropLinkData, getThreadQueryKey, LINKS_QUERY_KEY } from '@/services/links/link-queries';

import { removeUnsentMessages, setMessageFailure } from './local-messages';

/** The loaded messages as one page, newest first; null once the link is removed. */
export type CachedThread = MessagePage | null;

/** Requests only the newest page, so that polling costs the same however much history is loaded. */
export async function fetchThread(services: Services, linkId: string, signal?: AbortSignal): Promise<CachedThread> {
  const { client, queryClient, store } = services;
  try {
    const { data: page } = await listMessages({ client, signal, path: { linkId } });
    // A send whose response was lost has still stored its message.
    removeUnsentMessages(store, ({ id }) => page.messages.some((message) => message.id === id));
    const thread = queryClient.getQueryData<CachedThread>(getThreadQueryKey(linkId));
    return thread ? mergeNewestPage(thread, page) : page;
  } catch (error) {
    if (getErrorCode(error) !== 'not_found') throw error;
    dropLinkData(services, linkId);
    return null;
  }
}

export async function loadOlderPage({ client, queryClient }: Services, linkId: string, cursor: string): Promise<void> {
  const { data: page } = await listMessages({ client, path: { linkId }, query: { cursor } });
  queryClient.setQueryData<CachedThread>(
    getThreadQueryKey(linkId),
    (thread) => thread && appendOlderPage(thread, cursor, page),
  );
}

/** Sends an unsent message, or marks it failed and rejects. The server stores an id once, so a retry is safe. */
export async function deliverMessage(services: Services, { id, linkId, body }: UnsentMessage): Promise<void> {
  const { client, queryClient, store } = services;
  const queryKey = getThreadQueryKey(linkId);
  try {
    const { data: sentMessage } = await sendThreadMessage({ client, path: { linkId }, body: { id, body } });
    // A poll that started before the send would return a page without the message.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData<CachedThread>(queryKey, (thread) =>
      thread?.messages.every((message) => message.id !== id)
        ? { ...thread, messages: [sentMessage, ...thread.messages] }
        : thread,
    );
  } catch (error) {
    setMessageFailure(store, id, true);
    throw error;
  }
  removeUnsentMessages(store, (message) => message.id === id);
  void queryClient.invalidateQueries({ queryKey });
}

/** Marks the partner's messages up to `lastMessageId` as read, then refreshes the unread counts. */
export async function markMessagesRead(services: Services, linkId: string, lastMessageId: string): Promise<void> {
  const { client, queryClient, sync } = services;
  await markThreadRead({ client, path: { linkId }, body: { lastMessageId } });
  // The server has also marked the thread's notification as read, and a sync pulls that.
  await Promise.all([queryClient.invalidateQueries({ queryKey: LINKS_QUERY_KEY }), sync.syncNow()]);
}
