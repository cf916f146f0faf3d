import { memoizeByIdentity } from '@/lib/memoize';
import type { InboxNotification } from '@/lib/records';
import type { AccountState } from '@/services/storage/account-state';
import { createNewestRecordLister } from '@/services/storage/newest-records';
import type { Partition } from '@/services/storage/table';

/** A reminder's record is created when it is read, so it carries the time at which it was due. */
export function getNotificationTimestamp({ parameters, createdAt }: InboxNotification): string {
  return parameters.remindedAt ?? createdAt;
}

const listNewestNotifications = createNewestRecordLister(getNotificationTimestamp);

export function selectNewestNotifications(state: AccountState, limit: number): InboxNotification[] {
  return listNewestNotifications(state.tables.notifications, limit);
}

const listUnreadNotifications = memoizeByIdentity((partition: Partition<InboxNotification>) =>
  Object.values(partition)
    .map(({ record }) => record)
    .filter(({ readAt, deletedAt }) => readAt === null && deletedAt === null),
);

export function selectUnreadNotifications(state: AccountState): InboxNotification[] {
  return Object.values(state.tables.notifications).flatMap(listUnreadNotifications);
}
