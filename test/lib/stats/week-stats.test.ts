import { getChangePercent, getWeekStats, rankSubjects } from '@/lib/stats/week-stats';
import { ZERO_TOTALS, type StudyActivity } from '@/lib/study-totals';

const GOAL_HISTORY = [
  { effectiveDate: '2027-01-07', dailyMinutesGoal: 100, dailyQuestionsGoal: 0 },
  { effectiveDate: '2026-01-01', dailyMinutesGoal: 50, dailyQuestionsGoal: 20 },
];

function buildActivity(date: string, fields: Partial<StudyActivity>): StudyActivity {
  return { ...ZERO_TOTALS, date, subjectId: 'math', topicId: null, ...fields };
}

function getStats(activities: StudyActivity[], previousActivities: StudyActivity[] = [], today = '2027-01-08') {
  return getWeekStats({ weekStart: '2027-01-04', activities, previousActivities }, GOAL_HISTORY, today);
}

test('the week’s goals sum the goal in force on each day', () => {
  expect(getStats([]).targets).toEqual({ minutes: 3 * 50 + 4 * 100, questions: 3 * 20 });
});

test('each day is judged by its own goal', () => {
  const hour = { workSeconds: 3600, solved: 20 };

  const { days } = getStats([buildActivity('2027-01-06', hour), buildActivity('2027-01-07', hour)]);

  expect(days.filter((day) => day.isGoalMet)).toMatchObject([{ date: '2027-01-06' }]);
});

test.each([
  ['the same days while the week runs', '2027-01-05', 50],
  ['the whole week once it has ended', '2027-01-20', -25],
])('the change compares %s', (_description, today, expectedPercent) => {
  const previousActivities = [buildActivity('2026-12-29', { solved: 20 }), buildActivity('2026-12-30', { solved: 20 })];

  const stats = getStats([buildActivity('2027-01-04', { solved: 30 })], previousActivities, today);

  expect(getChangePercent(stats, 'questions')).toBe(expectedPercent);
});

test('there is no change to show after an empty week', () => {
  expect(getChangePercent(getStats([buildActivity('2027-01-04', { solved: 30 })]), 'questions')).toBeNull();
});

test('mock exams rank as their own row, so that the rows add up to the total', () => {
  const stats = getStats([
    buildActivity('2027-01-04', { solved: 30 }),
    buildActivity('2027-01-05', { subjectId: null, solved: 120 }),
    buildActivity('2027-01-05', { subjectId: 'physics', workSeconds: 1500 }),
  ]);

  expect(stats.totals.solved).toBe(150);
  expect(rankSubjects(stats.subjectTotals, 'questions')).toMatchObject([
    { subjectId: null, totals: { solved: 120 } },
    { subjectId: 'math', totals: { solved: 30 } },
  ]);
});
