import { deriveId } from '@/lib/ids';
import type { LocalDate } from '@/lib/local-date';
import type { InboxNotification } from '@/lib/records';

import { getReminderMs } from './reminder-times';

/** Returns the unread list entry for the reminder of `date`. Every device derives the same id. */
export function buildReminderEntry(reminderTime: string, date: LocalDate): InboxNotification {
  const remindedAt = new Date(getReminderMs(reminderTime, date)).toISOString();
  return {
    id: deriveId(`reminder:${date}`),
    kind: 'reminder',
    parameters: { remindedAt },
    readAt: null,
    createdAt: remindedAt,
    updatedAt: remindedAt,
    deletedAt: null,
  };
}
