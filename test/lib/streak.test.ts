import { DailyTotals } from '@/lib/daily-totals';
import { shiftDate } from '@/lib/local-date';
import { getBestStreak, getCurrentStreak } from '@/lib/streak';
import { ZERO_TOTALS } from '@/lib/study-totals';

const GOAL = { effectiveDate: '2027-01-01', dailyMinutesGoal: 50, dailyQuestionsGoal: 20 };

function createHistory(dates, goalHistory = [GOAL]) {
  const totals = { ...ZERO_TOTALS, workSeconds: 3600, solved: 20 };
  return { totalsByDate: DailyTotals.fromEntries(dates.map((date) => [date, totals])), goalHistory };
}

describe('getCurrentStreak', () => {
  const history = createHistory(['2027-01-04', '2027-01-05', '2027-01-06']);

  test('counts today once its goal is met', () => {
    expect(getCurrentStreak(history, '2027-01-06')).toBe(3);
  });

  test('counts up to yesterday while the goal of today is open', () => {
    expect(getCurrentStreak(history, '2027-01-07')).toBe(3);
  });

  test('returns 0 after a missed day', () => {
    expect(getCurrentStreak(history, '2027-01-08')).toBe(0);
  });

  test('continues across a year boundary', () => {
    expect(getCurrentStreak(createHistory(['2026-12-31', '2027-01-01']), '2027-01-01')).toBe(2);
  });

  test('keeps earlier days when the goal rises', () => {
    const dates = Array.from({ length: 10 }, (_, dayIndex) => shiftDate('2027-01-01', dayIndex));
    const raisedGoal = { ...GOAL, effectiveDate: '2027-01-11', dailyMinutesGoal: 120 };

    expect(getCurrentStreak(createHistory(dates, [raisedGoal, GOAL]), '2027-01-11')).toBe(10);
  });

  test('returns 0 without a goal', () => {
    expect(getCurrentStreak(createHistory(['2027-01-06'], []), '2027-01-06')).toBe(0);
  });
});

describe('getBestStreak', () => {
  test('returns the longest run whatever the order of the dates', () => {
    const history = createHistory(['2027-01-08', '2027-01-03', '2027-01-01', '2027-01-02', '2027-01-07']);

    expect(getBestStreak(history, '2027-01-08')).toBe(3);
  });

  test('ignores dates after today', () => {
    expect(getBestStreak(createHistory(['2027-01-08', '2027-01-09']), '2027-01-08')).toBe(1);
  });

  test('returns 0 for an empty history', () => {
    expect(getBestStreak(createHistory([]), '2027-01-08')).toBe(0);
  });
});
