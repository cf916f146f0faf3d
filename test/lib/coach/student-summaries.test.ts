import { getGroupFigures, summarizeStudents } from '@/lib/coach/student-summaries';

import { buildDashboard, buildOverview, buildRecentDays } from '../../support/coach-builders';

test('orders by number of attention reasons, then by the Turkish alphabet', () => {
  const dashboard = buildDashboard([
    buildOverview({ displayName: 'Çağla' }),
    buildOverview({ displayName: 'Yusuf', overdueTaskCount: 2 }),
    buildOverview({ displayName: 'Defne' }),
    buildOverview({ displayName: 'Zeynep', overdueTaskCount: 2, lastSessionEndedAt: null }),
    buildOverview({ displayName: 'ceren' }),
  ]);

  const names = summarizeStudents(dashboard).map(({ displayName }) => displayName);

  expect(names).toEqual(['Zeynep', 'Yusuf', 'ceren', 'Çağla', 'Defne']);
});

test('among students with one reason, the longest without focus comes first', () => {
  const dashboard = buildDashboard([
    buildOverview({ displayName: 'Ali', overdueTaskCount: 2 }),
    buildOverview({ displayName: 'Burak', lastSessionEndedAt: '2027-01-04T07:00:00.000Z' }),
    buildOverview({ displayName: 'Zeynep', lastSessionEndedAt: '2026-12-15T07:00:00.000Z' }),
  ]);

  const names = summarizeStudents(dashboard).map(({ displayName }) => displayName);

  expect(names).toEqual(['Zeynep', 'Burak', 'Ali']);
});

test("the week's figures start on the student's Monday", () => {
  const [student] = summarizeStudents(buildDashboard([buildOverview({ recentDays: buildRecentDays(90, 60) })]));

  expect(student.week).toEqual({ minutes: 300, questionCount: 50, dailyMinutes: [60, 60, 60, 60, 60, 0, 0] });
});

test('the group figures count questions without a session as study', () => {
  const emptyDays = buildRecentDays(0, 0).map((day) => ({ ...day, solved: 0 }));
  const dashboard = buildDashboard([
    buildOverview({ recentDays: buildRecentDays(60, 60) }),
    buildOverview({ recentDays: buildRecentDays(0, 0), lastSessionEndedAt: null }),
    buildOverview({ recentDays: emptyDays, lastSessionEndedAt: null }),
  ]);

  expect(getGroupFigures(summarizeStudents(dashboard))).toEqual({
    attentionCount: 2,
    averageWeekMinutes: 100,
    studiedTodayCount: 2,
  });
});
