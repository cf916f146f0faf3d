import type { InboxNotification } from '@/lib/records';
import type { Services } from '@/services/create-services';

/** Saves the whole record, because a due reminder has none until it is read. */
export function markNotificationsRead({ records }: Services, notifications: readonly InboxNotification[]): void {
  const readAt = new Date(records.getServerNowMs()).toISOString();
  for (const { id, kind, parameters } of notifications.filter((notification) => notification.readAt === null)) {
    records.saveRecord('notifications', id, { kind, parameters, readAt });
  }
}
