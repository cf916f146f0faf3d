import { and, isNull, lte } from 'drizzle-orm';

import type { AppContext } from '../../context.js';
import { runTransaction, type Transaction } from '../../db/database.js';
import { messages, notifications } from '../../db/schema/index.js';
import { ApiError } from '../../http/errors.js';
import { getActiveLink, getPartnerId, lockActiveLink } from '../links/store.js';
import { buildNotification, matchParameter, pushEvents } from '../push/notifications.js';
import type { CoachingEvent } from '../push/push-text.js';
import type { RecordOf } from '../records/schemas.js';
import { getRecord } from '../records/service.js';
import { selectRecords } from '../records/store.js';
import { writeServerRecords } from '../records/write-path.js';
import type { MessagePage, MessagePageQuery, NewMessage, ThreadMessage } from './schemas.js';
import { findMessage, getMessageSequence, matchUnreadMessages, selectMessagePage, toThreadMessage } from './store.js';

function listUnreadNotifications(
  transaction: Transaction,
  ownerId: string,
  linkId: string,
): Promise<RecordOf<'notifications'>[]> {
  return selectRecords(transaction, 'notifications', ownerId, {
    where: and(isNull(notifications.readAt), isNull(notifications.deletedAt), matchParameter('linkId', [linkId])),
  });
}

/** Every message is pushed, but a thread has at most one unread in-app notification. */
async function notifyRecipient(
  context: AppContext,
  transaction: Transaction,
  recipientId: string,
  { linkId, senderId, body }: ThreadMessage,
): Promise<void> {
  const { displayName: senderName } = await getRecord(transaction, 'profiles', senderId, senderId);
  const event: CoachingEvent = { kind: 'message', parameters: { linkId, senderName }, body };
  if ((await listUnreadNotifications(transaction, recipientId, linkId)).length === 0) {
    await writeServerRecords(transaction, recipientId, {
      notifications: [buildNotification(event, context.clock.now())],
    });
  }
  await pushEvents(context, transaction, new Map([[recipientId, event]]));
}

export async function listMessages(
  { database }: AppContext,
  accountId: string,
  linkId: string,
  query: MessagePageQuery,
): Promise<MessagePage> {
  const link = await getActiveLink(database, accountId, linkId);
  return selectMessagePage(database, link.id, query);
}

export function sendThreadMessage(
  context: AppContext,
  senderId: string,
  linkId: string,
  { id, body }: NewMessage,
): Promise<ThreadMessage> {
  return runTransaction(context.database, async (transaction) => {
    const link = await lockActiveLink(transaction, senderId, linkId);
    const storedRow = await findMessage(transaction, linkId, id);
    if (storedRow?.senderId === senderId) {
      return toThreadMessage(storedRow);
    }
    if (storedRow) {
      throw new ApiError('forbidden', `Message ${id} has another sender`);
    }
    const row = { id, linkId, senderId, body, sentAt: context.clock.now(), readAt: null };
    await transaction.insert(messages).values(row);
    const message = toThreadMessage(row);
    await notifyRecipient(context, transaction, getPartnerId(link, senderId), message);
    return message;
  });
}

/** Marks the partner's messages up to `lastMessageId` as read, and the thread's notification once none is unread. */
export function markThreadRead(
  { database, clock }: AppContext,
  readerId: string,
  linkId: string,
  lastMessageId: string,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await lockActiveLink(transaction, readerId, linkId);
    const now = clock.now();
    const isUnread = matchUnreadMessages(linkId, readerId);
    const lastSequence = await getMessageSequence(transaction, linkId, lastMessageId);
    await transaction
      .update(messages)
      .set({ readAt: now })
      .where(and(isUnread, lte(messages.sequence, lastSequence)));
    if ((await transaction.$count(messages, isUnread)) > 0) {
      return;
    }
    const readAt = now.toISOString();
    const unreadNotifications = await listUnreadNotifications(transaction, readerId, linkId);
    await writeServerRecords(transaction, readerId, {
      notifications: unreadNotifications.map((notification) => ({ ...notification, readAt, updatedAt: readAt })),
    });
  });
}
