import { millisecondsInMinute } from 'date-fns/constants';

import type { Translator } from '@/i18n/translator';
import { getScheduledEndMs } from '@/lib/timer/countdown';
import { getPhaseDurationMs, getUpcomingBreak } from '@/lib/timer/timer-cycle';
import { isBreakKind } from '@/lib/timer/timer-state';
import { selectAccountPhase } from '@/services/account/account-phase';
import { getCurrentTranslator } from '@/services/account/appearance';
import type { Services } from '@/services/create-services';
import { subscribeToNotificationPermission } from '@/services/notifications/notification-permission';
import type { LocalNotification } from '@/services/notifications/notifier';
import type { AccountState } from '@/services/storage/account-state';

import { selectTimerSettings, selectTimerState } from './timer-selectors';

function listTimerAlerts(accountState: AccountState, { t, formatDuration }: Translator): LocalNotification[] {
  const state = selectTimerState(accountState);
  const settings = selectTimerSettings(accountState);
  const { phase } = state;
  if (!phase || phase.isPaused || selectAccountPhase(accountState) !== 'student') return [];

  const endMs = getScheduledEndMs(phase);
  const breakMs = getPhaseDurationMs(getUpcomingBreak(state, settings), settings);
  const parameters = {
    duration: formatDuration(phase.durationMs / millisecondsInMinute),
    breakDuration: formatDuration(breakMs / millisecondsInMinute),
  };
  const createAlert = (name: 'work' | 'stopwatch' | 'break', fireAtMs: number): LocalNotification => ({
    title: t(`timer.alerts.${name}.title`, parameters),
    body: t(`timer.alerts.${name}.body`, parameters),
    fireAtMs,
    url: '/student/focus',
  });

  const phaseAlert = createAlert(isBreakKind(phase.kind) ? 'break' : phase.kind, endMs);
  // An auto-started break can begin and end while the app is suspended.
  const isBreakAutomatic = phase.kind === 'work' && settings.autoStartBreak;
  return isBreakAutomatic ? [phaseAlert, createAlert('break', endMs + breakMs)] : [phaseAlert];
}

/** Keeps the scheduled timer notifications equal to the timer's state. Returns a function that stops it. */
export function startTimerAlerts(services: Services): () => void {
  const { store, adapters } = services;

  function scheduleAlerts(): void {
    adapters.notifier
      .replaceScheduled('timer', listTimerAlerts(store.getState(), getCurrentTranslator(services)))
      .catch((error: unknown) => console.warn('Scheduling the timer notifications failed', error));
  }

  scheduleAlerts();
  const unsubscribeFromStore = store.subscribe((state, previousState) => {
    const hasTimerChanged = selectTimerState(state) !== selectTimerState(previousState);
    if (hasTimerChanged || state.tables.profiles !== previousState.tables.profiles) scheduleAlerts();
  });
  // The first block starts before permission is granted, and iOS can refuse a request made until then.
  const unsubscribeFromPermission = subscribeToNotificationPermission(services, scheduleAlerts);
  return () => {
    unsubscribeFromStore();
    unsubscribeFromPermission();
    // Cancels the alerts after a role change. They stay when the task stops because the app is closing.
    scheduleAlerts();
  };
}
