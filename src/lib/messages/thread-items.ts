import { toLocalDate, type LocalDate } from '@/lib/local-date';
import type { ThreadMessage } from '@/services/api/generated/types.gen';

export type UnsentMessage = Pick<ThreadMessage, 'id' | 'linkId' | 'body'> & { hasFailed: boolean };

export type DeliveryStatus = 'sending' | 'failed' | 'sent' | 'read';

type Bubble = {
  id: string;
  body: string;
  date: LocalDate;
  /** Null until the server has stored the message. */
  sentAtMs: number | null;
  /** Null for the partner's message. */
  status: DeliveryStatus | null;
};

/** A group is a run of one sender's messages on one date. */
export type ThreadItem = Bubble & { isFirstOfDay: boolean; isFirstOfGroup: boolean };

function listStoredBubbles(messages: readonly ThreadMessage[], accountId: string | null): Bubble[] {
  // Only the newest page is refetched. A read mark covers every earlier message, so older pages follow from it.
  const newestReadIndex = messages.findIndex(({ senderId, readAt }) => senderId === accountId && readAt !== null);
  return messages.map(({ id, body, senderId, sentAt }, index) => {
    const sentAtMs = Date.parse(sentAt);
    const ownStatus = newestReadIndex !== -1 && index >= newestReadIndex ? 'read' : 'sent';
    return { id, body, date: toLocalDate(sentAtMs), sentAtMs, status: senderId === accountId ? ownStatus : null };
  });
}

/** Returns a thread's rows, newest first. `messages` is newest first and `unsentMessages` is oldest first. */
export function listThreadItems(
  messages: readonly ThreadMessage[],
  unsentMessages: readonly UnsentMessage[],
  accountId: string | null,
  today: LocalDate,
): ThreadItem[] {
  const unsentBubbles = unsentMessages
    .filter(({ id }) => !messages.some((message) => message.id === id))
    .map(({ id, body, hasFailed }): Bubble => ({
      id,
      body,
      date: today,
      sentAtMs: null,
      status: hasFailed ? 'failed' : 'sending',
    }));
  const bubbles = [...unsentBubbles.reverse(), ...listStoredBubbles(messages, accountId)];

  return bubbles.map((bubble, index) => {
    const olderBubble = bubbles[index + 1];
    const isFirstOfDay = olderBubble?.date !== bubble.date;
    const hasSenderChanged = (olderBubble?.status === null) !== (bubble.status === null);
    return { ...bubble, isFirstOfDay, isFirstOfGroup: isFirstOfDay || hasSenderChanged };
  });
}
