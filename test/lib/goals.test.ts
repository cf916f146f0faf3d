import { getGoalOn, getProgressRatio, isGoalMet } from '@/lib/goals';

test.each([
  { date: '2027-01-10', expectedMinutes: 120 },
  { date: '2027-01-09', expectedMinutes: 50 },
  { date: '2026-12-01', expectedMinutes: 50 },
])('getGoalOn returns the $expectedMinutes-minute goal for $date', ({ date, expectedMinutes }) => {
  const goalHistory = [
    { effectiveDate: '2027-01-10', dailyMinutesGoal: 120, dailyQuestionsGoal: 20 },
    { effectiveDate: '2027-01-01', dailyMinutesGoal: 50, dailyQuestionsGoal: 20 },
  ];

  expect(getGoalOn(goalHistory, date).dailyMinutesGoal).toBe(expectedMinutes);
});

test.each([
  { workSeconds: 3000, solved: 20, dailyQuestionsGoal: 20, expected: true },
  { workSeconds: 2999, solved: 20, dailyQuestionsGoal: 20, expected: false },
  { workSeconds: 3000, solved: 19, dailyQuestionsGoal: 20, expected: false },
  { workSeconds: 3000, solved: 0, dailyQuestionsGoal: 0, expected: true },
])(
  'isGoalMet is $expected for $workSeconds s of 3000 and $solved of $dailyQuestionsGoal questions',
  ({ workSeconds, solved, dailyQuestionsGoal, expected }) => {
    expect(isGoalMet({ workSeconds, solved }, { dailyMinutesGoal: 50, dailyQuestionsGoal })).toBe(expected);
  },
);

test.each([
  [10, 40, 0.25],
  [50, 40, 1],
  [0, 0, 0],
  [3, 0, 1],
])('getProgressRatio(%d, %d) returns %d', (value, target, expected) => {
  expect(getProgressRatio(value, target)).toBe(expected);
});
