import { getDayProgress } from '@/lib/day-progress';
import { updateProfile } from '@/services/account/profile-actions';
import { selectStudyHistory } from '@/services/storage/totals-selectors';
import { dispatchTimerCommand, reconcileTimer, startFocusBlock } from '@/services/timer/timer-actions';
import { selectActivePhase, TIMER_STATE } from '@/services/timer/timer-selectors';

import { TEST_SUBJECT } from '../../support/record-builders';
import { createTestServices, restartServices, type TestServices } from '../../support/test-services';
import { getInstantMs, HOUR_MS } from '../../support/test-time';
import { advanceMinutes, getIsoTimestamp, getStoredSessions, startTestBlock } from '../../support/timer-fixtures';

function getActivePhase({ store }: TestServices) {
  return selectActivePhase(store.getState());
}

function getMinutesOn({ store }: TestServices, date: string) {
  return getDayProgress(selectStudyHistory(store.getState()), date).minutes;
}

describe('the end of a block', () => {
  test('is the scheduled end when the process was killed and reopened later', async () => {
    const killedServices = await startTestBlock('14:00');
    advanceMinutes(killedServices, 5);
    const services = await restartServices(killedServices);
    services.adapters.clock.setNowMs(getInstantMs('14:40'));

    reconcileTimer(services, false);

    expect(getStoredSessions(services)).toMatchObject([
      { workSeconds: 1500, endedAt: getIsoTimestamp('14:25'), completedBlocks: 1, state: 'completed' },
    ]);
  });

  test('stores one session when the process died between the session and the timer write', async () => {
    const services = await startTestBlock();
    const runningState = services.store.getValue(TIMER_STATE);
    advanceMinutes(services, 25);
    services.store.setValue(TIMER_STATE, runningState);

    advanceMinutes(services, 1);

    expect(getStoredSessions(services)).toMatchObject([{ workSeconds: 1500 }]);
  });

  test('moves 5 minutes later with an extension', async () => {
    const services = await startTestBlock();

    dispatchTimerCommand(services, { type: 'extend' });
    advanceMinutes(services, 40);

    expect(getStoredSessions(services)).toMatchObject([{ workSeconds: 1800, completedBlocks: 1 }]);
  });

  test('ignores a length change during the block', async () => {
    const services = await startTestBlock('10:00');

    updateProfile(services, { workMin: 50 });

    expect(getActivePhase(services)).toMatchObject({ endsAtMs: getInstantMs('10:25') });
  });

  test('ignores a second start', async () => {
    const services = await startTestBlock('10:00');
    advanceMinutes(services, 5);

    expect(startFocusBlock(services)).toBe(false);
    expect(getActivePhase(services)).toMatchObject({ endsAtMs: getInstantMs('10:25') });
  });

  test.each([
    { type: 'skip', pendingBreak: 'shortBreak' },
    { type: 'stop', pendingBreak: null },
  ] as const)('by $type keeps the elapsed time and does not advance the cycle', async ({ type, pendingBreak }) => {
    const services = await startTestBlock();
    advanceMinutes(services, 10);

    dispatchTimerCommand(services, { type });

    expect(getStoredSessions(services)).toMatchObject([{ workSeconds: 600, completedBlocks: 0 }]);
    expect(services.store.getValue(TIMER_STATE)).toMatchObject({
      pendingBreak,
      completedBlockCount: 0,
      pendingLog: { reason: 'endedEarly' },
    });
  });
});

test.each([
  { pauseMinutes: 120, expectedSessions: [] },
  {
    pauseMinutes: 121,
    expectedSessions: [{ state: 'abandoned', workSeconds: 600, endedAt: getIsoTimestamp('10:10') }],
  },
])('a pause of $pauseMinutes minutes stores $expectedSessions', async ({ pauseMinutes, expectedSessions }) => {
  const killedServices = await startTestBlock('10:00');
  advanceMinutes(killedServices, 10);
  dispatchTimerCommand(killedServices, { type: 'pause' });
  const services = await restartServices(killedServices);

  advanceMinutes(services, pauseMinutes);

  expect(getStoredSessions(services)).toMatchObject(expectedSessions);
});

test('a clock set back an hour while the app is closed leaves at most the full length', async () => {
  const services = await startTestBlock('10:00');

  advanceMinutes(services, -60);
  advanceMinutes(services, 25);

  expect(getStoredSessions(services)).toMatchObject([
    { startedAt: getIsoTimestamp('09:00'), endedAt: getIsoTimestamp('09:25'), workSeconds: 1500 },
  ]);
});

describe('days', () => {
  test('blocks that end at 23:15, 23:45 and 00:15 count 50 and 25 minutes', async () => {
    const services = await startTestBlock('22:50');
    advanceMinutes(services, 30);
    startFocusBlock(services);
    advanceMinutes(services, 30);
    startFocusBlock(services);
    advanceMinutes(services, 30);

    expect([getMinutesOn(services, '2027-01-08'), getMinutesOn(services, '2027-01-09')]).toEqual([50, 25]);
  });

  test('two sessions of 90 s count 3 minutes', async () => {
    const services = await startTestBlock();
    advanceMinutes(services, 1.5);
    dispatchTimerCommand(services, { type: 'stop' });
    startFocusBlock(services);
    advanceMinutes(services, 1.5);
    dispatchTimerCommand(services, { type: 'stop' });

    expect(getMinutesOn(services, '2027-01-08')).toBe(3);
  });
});

describe('the cycle', () => {
  const AUTOMATIC_CYCLE = { blocksPerLongBreak: 2, autoStartBreak: true, autoStartWork: true };

  test('starts a long break at the scheduled end of its last block', async () => {
    const services = await startTestBlock('10:00', AUTOMATIC_CYCLE);

    advanceMinutes(services, 30);
    advanceMinutes(services, 27);

    expect(getActivePhase(services)).toMatchObject({ kind: 'longBreak', endsAtMs: getInstantMs('11:10') });
  });

  test('stops after a long break while the last sheet is unanswered', async () => {
    const services = await startTestBlock('10:00', AUTOMATIC_CYCLE);

    advanceMinutes(services, 30);
    advanceMinutes(services, 40);

    expect(services.store.getValue(TIMER_STATE)).toMatchObject({ phase: null, completedBlockCount: 0 });
  });

  test.each([
    { time: '10:30', isForeground: false },
    { time: '10:31', isForeground: true },
  ])(
    'starts no block after a break that ended at 10:30, at $time with isForeground $isForeground',
    async ({ time, isForeground }) => {
      const services = await startTestBlock('10:00', AUTOMATIC_CYCLE);
      services.adapters.clock.setNowMs(getInstantMs(time));

      reconcileTimer(services, isForeground);

      expect(services.store.getValue(TIMER_STATE)).toMatchObject({ phase: null, completedBlockCount: 1 });
    },
  );

  test('resets after more than two idle hours', async () => {
    const services = await startTestBlock();

    advanceMinutes(services, 25 + 121);

    expect(services.store.getValue(TIMER_STATE)).toMatchObject({ pendingBreak: null, completedBlockCount: 0 });
  });

  test('keeps the block of a deleted subject and starts no further one on it', async () => {
    const services = await startTestBlock('10:00', AUTOMATIC_CYCLE);
    services.records.deleteRecords('subjects', [TEST_SUBJECT.id]);

    advanceMinutes(services, 30);

    expect(getStoredSessions(services)).toMatchObject([{ subjectId: TEST_SUBJECT.id, workSeconds: 1500 }]);
    expect(getActivePhase(services)).toBeNull();
  });
});

describe('the stopwatch', () => {
  async function startStopwatch() {
    const services = await createTestServices({ records: { subjects: [TEST_SUBJECT] } });
    dispatchTimerCommand(services, { type: 'setMode', mode: 'stopwatch' });
    startFocusBlock(services);
    return services;
  }

  test('pauses itself at 4 hours', async () => {
    const services = await startStopwatch();

    advanceMinutes(services, 300);

    expect(getActivePhase(services)).toMatchObject({ isPaused: true, elapsedMs: 4 * HOUR_MS });
  });

  test('continues from 4 hours when resumed', async () => {
    const services = await startStopwatch();
    advanceMinutes(services, 300);

    dispatchTimerCommand(services, { type: 'resume' });
    advanceMinutes(services, 10);
    dispatchTimerCommand(services, { type: 'stop' });

    expect(getStoredSessions(services)).toMatchObject([
      { source: 'stopwatch', workSeconds: 15_000, completedBlocks: 0 },
    ]);
  });

  test('ends at the 12 hours that a session can hold', async () => {
    const services = await startStopwatch();

    advanceMinutes(services, 240);
    dispatchTimerCommand(services, { type: 'resume' });
    advanceMinutes(services, 240);
    dispatchTimerCommand(services, { type: 'resume' });
    advanceMinutes(services, 300);

    expect(getStoredSessions(services)).toMatchObject([{ workSeconds: 43_200, state: 'completed' }]);
  });
});
