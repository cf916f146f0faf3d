import { DailyTotals } from '@/lib/daily-totals';
import { getGoalLevel, listMonthWeeks } from '@/lib/stats/goal-calendar';
import { ZERO_TOTALS } from '@/lib/study-totals';

import { buildRecord } from '../../support/record-builders';

test.each([
  [10, 20, 1],
  [50, 9, 1],
  [25, 10, 2],
  [50, 19, 2],
  [50, 20, 3],
])('%i of 50 minutes and %i of 20 questions is level %i', (minutes, solved, expectedLevel) => {
  const totalsByDate = DailyTotals.fromEntries([['2027-01-08', { ...ZERO_TOTALS, workSeconds: minutes * 60, solved }]]);

  expect(getGoalLevel({ totalsByDate, goalHistory: [buildRecord('goalRevisions')] }, '2027-01-08')).toBe(expectedLevel);
});

test('a month that starts on a Sunday spans six weeks from Monday', () => {
  const weeks = listMonthWeeks('2026-11-01');

  expect(weeks).toHaveLength(6);
  expect(weeks[0]).toEqual([null, null, null, null, null, null, '2026-11-01']);
  expect(weeks[5]).toEqual(['2026-11-30', null, null, null, null, null, null]);
});
