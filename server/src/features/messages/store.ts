import { and, desc, eq, isNull, lt, ne, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { QueryExecutor } from '../../db/database.js';
import { messages } from '../../db/schema/index.js';
import { ApiError } from '../../http/errors.js';
import type { MessagePage, MessagePageQuery, ThreadMessage } from './schemas.js';

type MessageRow = typeof messages.$inferSelect;

export function toThreadMessage({
  id,
  linkId,
  senderId,
  body,
  sentAt,
  readAt,
}: Omit<MessageRow, 'sequence'>): ThreadMessage {
  return { id, linkId, senderId, body, sentAt: sentAt.toISOString(), readAt: readAt?.toISOString() ?? null };
}

export function matchUnreadMessages(linkId: string | SQLWrapper, readerId: string): SQL | undefined {
  return and(eq(messages.linkId, linkId), ne(messages.senderId, readerId), isNull(messages.readAt));
}

export async function findMessage(
  executor: QueryExecutor,
  linkId: string,
  id: string,
): Promise<MessageRow | undefined> {
  const [message] = await executor
    .select()
    .from(messages)
    .where(and(eq(messages.linkId, linkId), eq(messages.id, id)));
  return message;
}

export async function getMessageSequence(executor: QueryExecutor, linkId: string, id: string): Promise<number> {
  const message = await findMessage(executor, linkId, id);
  if (!message) {
    throw new ApiError('not_found', `Link ${linkId} has no message ${id}`);
  }
  return message.sequence;
}

export async function selectMessagePage(
  executor: QueryExecutor,
  linkId: string,
  { cursor, limit }: MessagePageQuery,
): Promise<MessagePage> {
  const precedesCursor = cursor ? lt(messages.sequence, await getMessageSequence(executor, linkId, cursor)) : undefined;
  const rows = await executor
    .select()
    .from(messages)
    .where(and(eq(messages.linkId, linkId), precedesCursor))
    .orderBy(desc(messages.sequence))
    .limit(limit + 1);
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return { messages: rows.slice(0, limit).map(toThreadMessage), nextCursor: lastRow?.id ?? null };
}
