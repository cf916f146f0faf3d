import type { LinkSummary, ThreadMessage } from '@/services/api/generated/types.gen';

import { TEST_START_MS } from './test-time';

const timestamp = new Date(TEST_START_MS).toISOString();

export const TEST_LINK: LinkSummary = {
  id: 'link-1',
  partnerId: 'coach-1',
  partnerName: 'Murat Aydın',
  createdAt: timestamp,
  lastMessage: null,
  unreadCount: 0,
};

/** Returns an unread message from the partner of `TEST_LINK`, with `body` as its id. */
export function buildMessage(body: string, overrides: Partial<ThreadMessage> = {}): ThreadMessage {
  const { id: linkId, partnerId: senderId } = TEST_LINK;
  return { id: body, body, linkId, senderId, sentAt: timestamp, readAt: null, ...overrides };
}
