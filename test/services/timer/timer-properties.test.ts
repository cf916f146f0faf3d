import fc from 'fast-check';

import type { FocusSession } from '@/lib/records';
import { getActiveBlock } from '@/lib/timer/timer-state';
import { zFocusSession } from '@/services/api/generated/zod.gen';
import { dispatchTimerCommand, reconcileTimer, startFocusBlock } from '@/services/timer/timer-actions';
import { TIMER_STATE } from '@/services/timer/timer-selectors';

import { TEST_SUBJECT } from '../../support/record-builders';
import { createTestServices, restartServices } from '../../support/test-services';
import { HOUR_MS, MINUTE_MS } from '../../support/test-time';
import { getStoredSessions } from '../../support/timer-fixtures';

const profileArbitrary = fc.record({
  workMin: fc.integer({ min: 5, max: 90 }),
  breakMin: fc.integer({ min: 1, max: 30 }),
  blocksPerLongBreak: fc.integer({ min: 2, max: 8 }),
  autoStartBreak: fc.boolean(),
});

const ACTIONS = ['work', 'stopwatch', 'pause', 'resume', 'extend', 'skip', 'stop', 'startBreak', 'restart'] as const;

type Action = (typeof ACTIONS)[number];

/** The clock moves by `jumpMs`, and then the action happens. */
const stepArbitrary = fc.record({
  jumpMs: fc.oneof(
    { weight: 5, arbitrary: fc.nat(20 * MINUTE_MS) },
    { weight: 1, arbitrary: fc.nat(7 * HOUR_MS) },
    { weight: 1, arbitrary: fc.integer({ min: -3 * HOUR_MS, max: 0 }) },
  ),
  action: fc.constantFrom(...ACTIONS),
});

/** The expected study time, from summed intervals alone: it holds no timestamp and shares no code with the timer. */
class ReferenceModel {
  readonly sessionSeconds: number[] = [];
  private block: { isStopwatch: boolean; limitMs: number; workedMs: number; pausedMs: number | null } | null = null;

  constructor(private readonly workMs: number) {}

  addTime(durationMs: number) {
    const { block } = this;
    if (!block) return;
    const runningMs = block.pausedMs === null ? Math.min(durationMs, block.limitMs - block.workedMs) : 0;
    block.workedMs += runningMs;
    const isAtLimit = block.workedMs === block.limitMs;
    if (isAtLimit || block.pausedMs !== null) block.pausedMs = (block.pausedMs ?? 0) + durationMs - runningMs;
    const isComplete = isAtLimit && (!block.isStopwatch || block.limitMs === 12 * HOUR_MS);
    if (isComplete || (block.pausedMs ?? 0) > 2 * HOUR_MS) this.applyAction('stop');
  }

  applyAction(action: Action) {
    const { block } = this;
    if (!block) {
      if (action === 'work') this.block = { isStopwatch: false, limitMs: this.workMs, workedMs: 0, pausedMs: null };
      if (action === 'stopwatch') this.block = { isStopwatch: true, limitMs: 4 * HOUR_MS, workedMs: 0, pausedMs: null };
      return;
    }
    if (action === 'pause') block.pausedMs ??= 0;
    if (action === 'resume') block.pausedMs = null;
    if (action === 'resume' && block.workedMs === block.limitMs) block.limitMs += 4 * HOUR_MS;
    if (action === 'extend' && !block.isStopwatch) block.limitMs += 5 * MINUTE_MS;
    if (action === 'stop' || (action === 'skip' && !block.isStopwatch)) {
      this.sessionSeconds.push(Math.floor(block.workedMs / 1000));
      this.block = null;
    }
  }
}

async function runSteps(profile: { workMin: number }, steps: { jumpMs: number; action: Action }[]) {
  let services = await createTestServices({ profile, records: { subjects: [TEST_SUBJECT] } });
  const { clock } = services.adapters;
  const model = new ReferenceModel(profile.workMin * MINUTE_MS);

  for (const { jumpMs, action } of steps) {
    const lastObservedMs = clock.getNowMs();
    clock.advanceByMs(jumpMs);
    reconcileTimer(services, true, lastObservedMs);
    model.addTime(Math.max(0, jumpMs));
    model.applyAction(action);

    if (action === 'restart') {
      services = await restartServices(services);
    } else if (action === 'work' || action === 'stopwatch') {
      // The mode cannot change during a break.
      if (!getActiveBlock(services.store.getValue(TIMER_STATE))) dispatchTimerCommand(services, { type: 'skip' });
      dispatchTimerCommand(services, { type: 'setMode', mode: action });
      startFocusBlock(services);
    } else {
      dispatchTimerCommand(services, { type: action });
    }
  }
  return { sessions: getStoredSessions(services), expectedSeconds: model.sessionSeconds };
}

function isSessionValid(session: FocusSession) {
  const spanMs = Date.parse(session.endedAt) - Date.parse(session.startedAt);
  return zFocusSession.safeParse(session).success && spanMs >= session.workSeconds * 1000;
}

test('session lengths equal the reference model across actions, restarts and clock jumps', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 60, size: 'max' });

  await fc.assert(
    fc.asyncProperty(profileArbitrary, stepsArbitrary, async (profile, steps) => {
      const { sessions, expectedSeconds } = await runSteps(profile, [...steps, { jumpMs: 0, action: 'stop' }]);

      expect(sessions.map(({ workSeconds }) => workSeconds)).toEqual(expectedSeconds);
      expect(sessions.filter(isSessionValid)).toEqual(sessions);
    }),
    { seed: 1500, numRuns: 500 },
  );
});
