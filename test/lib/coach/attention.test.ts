import { listAttentionReasons } from '@/lib/coach/attention';
import type { StudentOverview } from '@/services/api/generated/types.gen';

import { buildOverview, buildRecentDays } from '../../support/coach-builders';
import { DAY_MS, HOUR_MS, TEST_START_MS } from '../../support/test-time';

function listReasons(overrides: Partial<StudentOverview>) {
  return listAttentionReasons(buildOverview(overrides), TEST_START_MS);
}

test.each([
  { elapsedMs: -HOUR_MS, expected: [] },
  { elapsedMs: 72 * HOUR_MS - 1, expected: [] },
  { elapsedMs: 72 * HOUR_MS, expected: [{ kind: 'inactive', dayCount: 3 }] },
  { elapsedMs: 119 * HOUR_MS, expected: [{ kind: 'inactive', dayCount: 4 }] },
])('checks inactivity $elapsedMs ms after the last session', ({ elapsedMs, expected }) => {
  expect(listReasons({ lastSessionEndedAt: new Date(TEST_START_MS - elapsedMs).toISOString() })).toEqual(expected);
});

test('a student without any session is flagged without a day count', () => {
  expect(listReasons({ lastSessionEndedAt: null, recentDays: buildRecentDays(0, 0) })).toEqual([
    { kind: 'noSessions' },
  ]);
});

test.each([
  { previousMinutes: 100, minutes: 50, expected: [] },
  { previousMinutes: 100, minutes: 49, expected: [{ kind: 'minutesDrop', percent: 51 }] },
  { previousMinutes: 600, minutes: 1, expected: [{ kind: 'minutesDrop', percent: 99 }] },
  { previousMinutes: 100, minutes: 0, expected: [{ kind: 'minutesDrop', percent: 100 }] },
  { previousMinutes: 0, minutes: 30, expected: [] },
])('checks a change from $previousMinutes to $minutes minutes a day', ({ previousMinutes, minutes, expected }) => {
  expect(listReasons({ recentDays: buildRecentDays(previousMinutes, minutes) })).toEqual(expected);
});

test('a steady student is not flagged on a Monday', () => {
  expect(listReasons({ today: '2027-01-04', recentDays: buildRecentDays(60, 60, '2027-01-04') })).toEqual([]);
});

test.each([
  { overdueTaskCount: 1, expected: [] },
  { overdueTaskCount: 2, expected: [{ kind: 'overdueTasks', taskCount: 2 }] },
])('checks $overdueTaskCount overdue tasks', ({ overdueTaskCount, expected }) => {
  expect(listReasons({ overdueTaskCount })).toEqual(expected);
});

test('lists every reason that holds', () => {
  const reasons = listReasons({
    lastSessionEndedAt: new Date(TEST_START_MS - 4 * DAY_MS).toISOString(),
    recentDays: buildRecentDays(100, 40),
    overdueTaskCount: 3,
  });

  expect(reasons.map(({ kind }) => kind)).toEqual(['inactive', 'minutesDrop', 'overdueTasks']);
});
