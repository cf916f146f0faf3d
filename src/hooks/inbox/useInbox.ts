import { useMemo, useState } from 'react';

import { useDueReminder } from '@/hooks/reminders/useDueReminder';
import { useAccountState } from '@/hooks/useAccountState';
import type { InboxNotification } from '@/lib/records';
import { getNotificationTimestamp, selectNewestNotifications } from '@/services/inbox/inbox-selectors';

const PAGE_SIZE = 40;

function compareByTimestamp(left: InboxNotification, right: InboxNotification): number {
  return Date.parse(getNotificationTimestamp(right)) - Date.parse(getNotificationTimestamp(left));
}

/** Returns the latest notifications, newest first, including today's due reminder. */
export function useInbox(): { notifications: InboxNotification[]; loadOlderNotifications: () => void } {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const storedNotifications = useAccountState((state) => selectNewestNotifications(state, limit));
  const dueReminder = useDueReminder();

  return {
    notifications: useMemo(
      () => (dueReminder ? [dueReminder, ...storedNotifications].sort(compareByTimestamp) : storedNotifications),
      [dueReminder, storedNotifications],
    ),
    loadOlderNotifications: () => setLimit(storedNotifications.length + PAGE_SIZE),
  };
}
