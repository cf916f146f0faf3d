import { randomUUID } from 'node:crypto';

import { inArray, sql, type SQL } from 'drizzle-orm';

import type { AppContext } from '../../context.js';
import type { Transaction } from '../../db/database.js';
import { notifications, profiles } from '../../db/schema/index.js';
import type { RecordOf } from '../records/schemas.js';
import { selectRecords } from '../records/store.js';
import { writeServerRecords } from '../records/write-path.js';
import { renderPushMessage, type CoachingEvent } from './push-text.js';

export function buildNotification({ kind, parameters }: CoachingEvent, now: Date): RecordOf<'notifications'> {
  const createdAt = now.toISOString();
  return { id: randomUUID(), createdAt, updatedAt: createdAt, deletedAt: null, kind, parameters, readAt: null };
}

/** Sends each event to its recipient's devices, in the recipient's language. */
export async function pushEvents(
  { pushSender }: AppContext,
  transaction: Transaction,
  eventsByRecipientId: Map<string, CoachingEvent>,
): Promise<void> {
  const recipients = await transaction
    .select({ id: profiles.ownerId, language: profiles.language })
    .from(profiles)
    .where(inArray(profiles.ownerId, [...eventsByRecipientId.keys()]));
  const pushes = recipients.flatMap(({ id, language }) => {
    const event = eventsByRecipientId.get(id);
    return event ? { profileId: id, message: renderPushMessage(event, language) } : [];
  });
  await pushSender.send(transaction, pushes);
}

export function matchParameter(name: 'linkId' | 'taskId', values: string[]): SQL {
  return sql`${notifications.parameters} ->> ${name} = any(${sql.param(values)})`;
}

/** Deletes the matching notifications and empties their parameters, since a tombstone would keep the names in them. */
export async function eraseNotifications(
  transaction: Transaction,
  ownerId: string,
  where: SQL,
  now: Date,
): Promise<void> {
  const deletedAt = now.toISOString();
  const records = await selectRecords(transaction, 'notifications', ownerId, { where });
  await writeServerRecords(transaction, ownerId, {
    notifications: records.map((record) => ({ ...record, parameters: {}, updatedAt: deletedAt, deletedAt })),
  });
}
