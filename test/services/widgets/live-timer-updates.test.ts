import { focusManager } from '@tanstack/react-query';

import { countLiveAnswer } from '@/services/questions/live-counter';
import { dispatchTimerCommand, reconcileTimer, startFocusBlock } from '@/services/timer/timer-actions';
import { selectTimerState } from '@/services/timer/timer-selectors';
import { startLiveTimerUpdates } from '@/services/widgets/live-timer-updates';

import { TEST_SUBJECT } from '../../support/record-builders';
import { createTestServices, type TestServices } from '../../support/test-services';
import { getInstantMs } from '../../support/test-time';

let services: TestServices;
let stopUpdates: () => void;

async function getShownContent() {
  await jest.advanceTimersByTimeAsync(0);
  return services.adapters.liveTimer.state.getState().content;
}

/** A block runs since 10:00 and the clock reads 10:10. */
beforeEach(async () => {
  jest.useFakeTimers();
  services = await createTestServices({ profile: { autoStartBreak: true }, records: { subjects: [TEST_SUBJECT] } });
  stopUpdates = startLiveTimerUpdates(services);
  startFocusBlock(services);
  await getShownContent();
  services.adapters.clock.setNowMs(getInstantMs('10:10'));
});

afterEach(() => {
  stopUpdates();
  jest.restoreAllMocks();
});

test('shows a running block until its scheduled end', async () => {
  expect(await getShownContent()).toMatchObject({
    title: 'Mathematics',
    subtitle: 'Focus · Block 1 of 4',
    endsAtMs: getInstantMs('10:25'),
    expiresAtMs: getInstantMs('10:25'),
    pausedTimeText: null,
  });
});

test('shows a paused block as fixed text until it would be abandoned', async () => {
  dispatchTimerCommand(services, { type: 'pause' });

  expect(await getShownContent()).toMatchObject({
    pausedTimeText: '15:00',
    pausedRatio: 0.6,
    expiresAtMs: getInstantMs('12:10'),
  });
});

test('moves the interval by the length of a pause', async () => {
  dispatchTimerCommand(services, { type: 'pause' });
  services.adapters.clock.setNowMs(getInstantMs('10:20'));
  dispatchTimerCommand(services, { type: 'resume' });

  expect(await getShownContent()).toMatchObject({ startsAtMs: getInstantMs('10:10'), endsAtMs: getInstantMs('10:35') });
});

test('follows an extension', async () => {
  dispatchTimerCommand(services, { type: 'extend' });

  expect(await getShownContent()).toMatchObject({ endsAtMs: getInstantMs('10:30') });
});

test('shows the break after a skip', async () => {
  dispatchTimerCommand(services, { type: 'skip' });

  expect(await getShownContent()).toMatchObject({ title: 'Short break', endsAtMs: getInstantMs('10:15') });
});

test('counts a stopwatch up from its start', async () => {
  dispatchTimerCommand(services, { type: 'stop' });
  dispatchTimerCommand(services, { type: 'setMode', mode: 'stopwatch' });
  startFocusBlock(services);

  expect(await getShownContent()).toMatchObject({ isCountdown: false, startsAtMs: getInstantMs('10:10') });
});

test('hides the timer on stop', async () => {
  dispatchTimerCommand(services, { type: 'stop' });

  expect(await getShownContent()).toBeNull();
});

test('hides the timer on sign-out', async () => {
  await services.account.closeSession();

  expect(await getShownContent()).toBeNull();
});

test('hides a timer that an earlier process left behind', async () => {
  stopUpdates();
  services.adapters.clock.setNowMs(getInstantMs('11:00'));
  reconcileTimer(services, false);

  stopUpdates = startLiveTimerUpdates(services);

  expect(await getShownContent()).toBeNull();
});

test('sends nothing for a change that the timer does not show', async () => {
  const showTimer = jest.spyOn(services.adapters.liveTimer, 'showTimer');

  countLiveAnswer(services, { subjectId: TEST_SUBJECT.id, topicId: null }, 'correct');
  await getShownContent();

  expect(showTimer).not.toHaveBeenCalled();
});

test('shows a timer that the system dropped again on activation', async () => {
  services.adapters.liveTimer.state.setState({ content: null });

  focusManager.onFocus();

  expect(await getShownContent()).toMatchObject({ title: 'Mathematics' });
});

describe('after a native failure', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(services.adapters.liveTimer, 'showTimer').mockImplementation(() => {
      throw new Error('module is missing');
    });

    dispatchTimerCommand(services, { type: 'pause' });
    await getShownContent();
  });

  test('the timer has applied the command', () => {
    expect(selectTimerState(services.store.getState()).phase?.isPaused).toBe(true);
  });

  test('later updates still arrive', async () => {
    dispatchTimerCommand(services, { type: 'stop' });

    expect(await getShownContent()).toBeNull();
  });
});
