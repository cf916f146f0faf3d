import { focusManager } from '@tanstack/react-query';

import { toLocalDate } from '@/lib/local-date';
import { listReminderTimes } from '@/lib/reminders/reminder-times';
import { getCurrentTranslator } from '@/services/account/appearance';
import type { Services } from '@/services/create-services';
import { getNotificationContent } from '@/services/inbox/notification-content';
import { subscribeToNotificationPermission } from '@/services/notifications/notification-permission';
import type { LocalNotification } from '@/services/notifications/notifier';
import type { AccountState } from '@/services/storage/account-state';

import { REMINDER_SET_AT_MS, selectIsGoalMetOn, selectReminderTime } from './reminder-selectors';

function listReminders(services: Services): LocalNotification[] {
  const state = services.store.getState();
  const reminderTime = selectReminderTime(state);
  if (reminderTime === null) return [];

  const nowMs = services.adapters.clock.getNowMs();
  const content = getNotificationContent(getCurrentTranslator(services).t, { kind: 'reminder', parameters: {} });
  const isGoalMetToday = selectIsGoalMetOn(state, toLocalDate(nowMs));
  return listReminderTimes(reminderTime, nowMs, isGoalMetToday).map((fireAtMs) => ({ ...content, fireAtMs }));
}

/** Keeps the scheduled daily reminders current. Returns a function that stops it. */
export function startReminderScheduler(services: Services): () => void {
  const { store, today, adapters } = services;
  let wasGoalMet = false;

  function scheduleReminders(): void {
    wasGoalMet = selectIsGoalMetOn(store.getState(), today.getState());
    adapters.notifier
      .replaceScheduled('reminders', listReminders(services))
      .catch((error: unknown) => console.warn('Scheduling the daily reminders failed', error));
  }

  function handleStateChange(state: AccountState, previousState: AccountState): void {
    const hasProfileChanged = state.tables.profiles !== previousState.tables.profiles;
    if (hasProfileChanged || selectIsGoalMetOn(state, today.getState()) !== wasGoalMet) scheduleReminders();

    const reminderTime = selectReminderTime(state);
    if (reminderTime !== null && reminderTime !== selectReminderTime(previousState)) {
      store.setValue(REMINDER_SET_AT_MS, adapters.clock.getNowMs());
    }
  }

  scheduleReminders();
  const unsubscribeFunctions = [
    store.subscribe(handleStateChange),
    today.subscribe(scheduleReminders),
    // The time zone can change while the app is in the background.
    focusManager.subscribe((isFocused) => isFocused && scheduleReminders()),
    subscribeToNotificationPermission(services, scheduleReminders),
  ];
  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    // Cancels the reminders after a role change. They stay when the task stops because the app is closing.
    if (selectReminderTime(store.getState()) === null) scheduleReminders();
  };
}
