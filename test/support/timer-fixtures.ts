import type { Profile } from '@/lib/records';
import { selectRecords } from '@/services/storage/record-selectors';
import { reconcileTimer, startFocusBlock } from '@/services/timer/timer-actions';

import { TEST_SUBJECT } from './record-builders';
import { createTestServices, type TestServices } from './test-services';
import { getInstantMs, MINUTE_MS } from './test-time';

/** Returns the services of a student whose first block started at `startTime` (`HH:mm`). */
export async function startTestBlock(startTime = '10:00', profile: Partial<Profile> = {}) {
  const services = await createTestServices({ profile, records: { subjects: [TEST_SUBJECT] } });
  services.adapters.notifier.state.setState({ permission: 'granted' });
  services.adapters.clock.setNowMs(getInstantMs(startTime));
  startFocusBlock(services);
  return services;
}

/** Moves the clock and polls the timer once, in the foreground. */
export function advanceMinutes(services: TestServices, minutes: number) {
  services.adapters.clock.advanceByMs(minutes * MINUTE_MS);
  reconcileTimer(services, true);
}

export function getStoredSessions({ store }: TestServices) {
  return selectRecords(store.getState(), 'focusSessions');
}

export function getStoredEntries({ store }: TestServices) {
  return selectRecords(store.getState(), 'questionEntries');
}

export function getIsoTimestamp(time: string, date?: string) {
  return new Date(getInstantMs(time, date)).toISOString();
}
