import { createCountdown, formatClockDigits, getElapsedSeconds, setCountdownPaused } from '@/lib/timer/countdown';

import { MINUTE_MS } from '../../support/test-time';

test.each([
  { nowMs: -5000, expectedSeconds: 0 },
  { nowMs: 999, expectedSeconds: 0 },
  { nowMs: 24 * MINUTE_MS, expectedSeconds: 1440 },
  { nowMs: 90 * MINUTE_MS, expectedSeconds: 1500 },
])('a 25-minute countdown started at 0 has run $expectedSeconds s at $nowMs ms', ({ nowMs, expectedSeconds }) => {
  expect(getElapsedSeconds(createCountdown(25 * MINUTE_MS, 0), nowMs)).toBe(expectedSeconds);
});

test('keeps the elapsed time while paused', () => {
  const pausedCountdown = setCountdownPaused(createCountdown(25 * MINUTE_MS, 0), true, MINUTE_MS);

  expect(getElapsedSeconds(pausedCountdown, 10 * MINUTE_MS)).toBe(60);
});

test.each([
  [0, '00:00'],
  [60, '01:00'],
  [1062, '17:42'],
  [5999, '99:59'],
  [6000, '1:40:00'],
  [43_200, '12:00:00'],
])('formats %i seconds as %s', (seconds, expectedText) => {
  expect(formatClockDigits(seconds)).toBe(expectedText);
});
