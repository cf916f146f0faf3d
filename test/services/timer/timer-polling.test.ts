import { focusManager } from '@tanstack/react-query';

import { startTimerPolling } from '@/services/timer/timer-polling';
import { selectActivePhase, selectEndedBlock } from '@/services/timer/timer-selectors';

import { getInstantMs } from '../../support/test-time';
import { advanceMinutes, startTestBlock } from '../../support/timer-fixtures';

let stopPolling: () => void;

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  stopPolling();
  focusManager.setFocused(undefined);
});

test('ends a block in the foreground at the first poll after a clock jump', async () => {
  const services = await startTestBlock('10:00');
  stopPolling = startTimerPolling(services);

  services.adapters.clock.setNowMs(getInstantMs('10:25'));
  jest.runOnlyPendingTimers();

  expect(selectEndedBlock(services.store.getState())).toMatchObject({ reason: 'completed' });
});

test('ends a block on return to the foreground, before any poll', async () => {
  const services = await startTestBlock('10:00');
  stopPolling = startTimerPolling(services);

  focusManager.setFocused(false);
  services.adapters.clock.setNowMs(getInstantMs('10:40'));
  focusManager.setFocused(true);

  expect(selectEndedBlock(services.store.getState())).toMatchObject({ reason: 'completedInBackground' });
});

test('keeps the remaining 15 minutes when the clock is set back an hour', async () => {
  const services = await startTestBlock('10:00');
  advanceMinutes(services, 10);
  stopPolling = startTimerPolling(services);

  services.adapters.clock.setNowMs(getInstantMs('09:10'));
  jest.advanceTimersByTime(2000);

  expect(selectActivePhase(services.store.getState())).toMatchObject({ endsAtMs: getInstantMs('09:25') });
});
