import { selectAccountPhase } from './account/account-phase';
import type { Services } from './create-services';
import { startDateRollover } from './device/today';
import { startChannelNaming } from './notifications/notification-channels';
import { startPushRegistration } from './push/push-registration';
import { startReminderScheduler } from './reminders/reminder-scheduler';
import type { AccountState } from './storage/account-state';
import { startSyncScheduler } from './sync/sync-scheduler';
import { startTimerAlerts } from './timer/timer-alerts';
import { startTimerPolling } from './timer/timer-polling';
import { startLiveTimerUpdates } from './widgets/live-timer-updates';
import { startWidgetPublishing } from './widgets/widget-publishing';

type BackgroundTask = {
  /** Returns a function that stops the task. */
  start: (services: Services) => () => void;
  isEnabled: (state: AccountState) => boolean;
};

function isStudent(state: AccountState): boolean {
  return selectAccountPhase(state) === 'student';
}

const BACKGROUND_TASKS: readonly BackgroundTask[] = [
  { start: startDateRollover, isEnabled: () => true },
  { start: startSyncScheduler, isEnabled: (state) => state.accountId !== null },
  { start: startChannelNaming, isEnabled: () => true },
  { start: startTimerPolling, isEnabled: isStudent },
  { start: startTimerAlerts, isEnabled: isStudent },
  { start: startReminderScheduler, isEnabled: isStudent },
  { start: startPushRegistration, isEnabled: (state) => ['student', 'coach'].includes(selectAccountPhase(state)) },
  { start: startLiveTimerUpdates, isEnabled: () => true },
  { start: startWidgetPublishing, isEnabled: () => true },
];

function superviseTask(services: Services, task: BackgroundTask): () => void {
  let isRunning = false;
  let stopTask: (() => void) | undefined;

  function setRunning(shouldRun: boolean): void {
    if (shouldRun === isRunning) return;
    // Set first: a task that writes to the store while starting calls this function again.
    isRunning = shouldRun;
    if (shouldRun) stopTask = task.start(services);
    else stopTask?.();
  }

  const unsubscribe = services.store.subscribe((state) => setRunning(task.isEnabled(state)));
  setRunning(task.isEnabled(services.store.getState()));
  return () => {
    unsubscribe();
    setRunning(false);
  };
}

/** Runs each task while it is enabled. Call it once local data is loaded. Returns a function that stops them all. */
export function startBackgroundTasks(services: Services): () => void {
  const stopFunctions = BACKGROUND_TASKS.map((task) => superviseTask(services, task));
  return () => stopFunctions.forEach((stopTask) => stopTask());
}
