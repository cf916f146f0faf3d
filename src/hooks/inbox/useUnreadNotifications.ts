import { useDueReminder } from '@/hooks/reminders/useDueReminder';
import { useAccountState } from '@/hooks/useAccountState';
import type { InboxNotification } from '@/lib/records';
import { selectUnreadNotifications } from '@/services/inbox/inbox-selectors';

export function useUnreadNotifications(): readonly InboxNotification[] {
  const storedNotifications = useAccountState(selectUnreadNotifications);
  const dueReminder = useDueReminder();
  return dueReminder ? [...storedNotifications, dueReminder] : storedNotifications;
}
