import type { QueryKey } from '@tanstack/react-query';

import { getErrorCode } from '@/services/api/api-errors';
import { listLinks, removeLink } from '@/services/api/generated/sdk.gen';
import type { LinkSummary } from '@/services/api/generated/types.gen';
import type { Services } from '@/services/create-services';
import { removeUnsentMessages, saveDraft } from '@/services/messages/local-messages';

export const LINKS_QUERY_KEY = ['links'] as const;

/** The prefix of every query that holds students' data for a coach. */
export const COACH_QUERY_KEY = ['coach'] as const;

/** For a screen that waits for the other side of a link. With the request's latency, a change shows within 5 s. */
export const LIVE_POLL_INTERVAL_MS = 3000;

export function getThreadQueryKey(linkId: string): QueryKey {
  return ['thread', linkId];
}

/** Drops what this device holds about a removed link. Queries that are on screen load again. */
export function dropLinkData({ queryClient, store }: Services, linkId: string): void {
  saveDraft(store, linkId, '');
  removeUnsentMessages(store, (message) => message.linkId === linkId);
  queryClient.setQueryData<LinkSummary[]>(LINKS_QUERY_KEY, (links) => links?.filter(({ id }) => id !== linkId));
  queryClient.setQueryData(getThreadQueryKey(linkId), null);
  void queryClient.resetQueries({ queryKey: COACH_QUERY_KEY });
}

/** Returns the active links, and drops the data of those that were removed since the previous call. */
export async function fetchLinks(services: Services, signal?: AbortSignal): Promise<LinkSummary[]> {
  const { data } = await listLinks({ client: services.client, signal });
  const activeIds = new Set(data.links.map(({ id }) => id));
  for (const { id } of services.queryClient.getQueryData<LinkSummary[]>(LINKS_QUERY_KEY) ?? []) {
    if (!activeIds.has(id)) dropLinkData(services, id);
  }
  return data.links;
}

/** Also succeeds if the other side removed the link first. */
export async function unlinkPartner(services: Services, linkId: string): Promise<void> {
  try {
    await removeLink({ client: services.client, path: { linkId } });
  } catch (error) {
    if (getErrorCode(error) !== 'not_found') throw error;
  }
  // A response that is still in flight would list the link again.
  await services.queryClient.cancelQueries({ queryKey: LINKS_QUERY_KEY });
  dropLinkData(services, linkId);
}
