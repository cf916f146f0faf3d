import { useMemo, useSyncExternalStore } from 'react';

import { useAccountState } from '@/hooks/useAccountState';
import { useLocalValue } from '@/hooks/useLocalValue';
import { useRecord } from '@/hooks/useRecord';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import type { InboxNotification } from '@/lib/records';
import { buildReminderEntry } from '@/lib/reminders/reminder-entry';
import { REMINDER_SET_AT_MS, selectIsGoalMetOn, selectReminderTime } from '@/services/reminders/reminder-selectors';

const CLOCK_POLL_INTERVAL_MS = 5000;

function subscribeToClock(listener: () => void): () => void {
  const interval = setInterval(listener, CLOCK_POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}

/**
 * Returns today's reminder from its time until it is read or the goal is met; otherwise null. The entry is
 * derived, and only reading it writes a record, so no device can mark it unread again.
 */
export function useDueReminder(): InboxNotification | null {
  const { clock } = useServices().adapters;
  const today = useToday();
  const reminderTime = useAccountState((state) => (selectIsGoalMetOn(state, today) ? null : selectReminderTime(state)));
  const entry = useMemo(
    () => (reminderTime === null ? null : buildReminderEntry(reminderTime, today)),
    [reminderTime, today],
  );
  const storedEntry = useRecord('notifications', entry?.id ?? null);
  const dueAtMs = entry ? Date.parse(entry.createdAt) : Infinity;
  const isDue = useSyncExternalStore(subscribeToClock, () => clock.getNowMs() >= dueAtMs);
  // A time that had already passed when it was chosen applies from tomorrow.
  const wasScheduled = useLocalValue(REMINDER_SET_AT_MS) < dueAtMs;
  return isDue && wasScheduled && !storedEntry ? entry : null;
}
