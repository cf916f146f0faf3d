import { getTranslator } from '@/i18n/translator';
import { formatWeeklyReport } from '@/services/coach/weekly-report';

import { buildActivity, buildCoachTask, buildStudentDetail } from '../../support/coach-builders';
import { buildExam } from '../../support/exam-builders';
import { TEST_START_MS } from '../../support/test-time';

const translator = getTranslator('en', 'en-GB', true);
const currentWeek = {
  weekStart: '2027-01-04',
  activities: [buildActivity('2027-01-07'), buildActivity('2027-01-08')],
  previousActivities: [buildActivity('2026-12-29'), buildActivity('2027-01-03')],
};
const pastWeek = { weekStart: '2026-12-28', activities: [], previousActivities: [] };
const tasks = [
  buildCoachTask({ status: 'done', doneAt: '2027-01-05T12:00:00.000Z' }),
  buildCoachTask({ status: 'done', doneAt: '2026-12-20T12:00:00.000Z' }),
  buildCoachTask({ status: 'overdue' }),
];

test('reports the current week against the same days of the week before', () => {
  const student = buildStudentDetail({ lastSyncedAt: new Date(TEST_START_MS).toISOString() });

  expect(formatWeeklyReport(translator, { student, week: currentWeek, tasks }).split('\n')).toEqual([
    'Weekly study report: Elif Yılmaz',
    '4 Jan – 10 Jan 2027',
    '',
    'Summary',
    '• Study time: 1 h 40 min',
    '• Same days last week: 50 min',
    '• Questions: 40 · 75% accuracy · 27.5 net',
    '• Days with the goal reached: 2 / 5',
    '• 2-day streak',
    '',
    'Subjects',
    '• Mathematics: 1 h 40 min · 40 questions',
    '',
    'Tasks',
    '• 1 task completed',
    '• 1 overdue task',
    '',
    'Figures as of 8 Jan, 10:00.',
  ]);
});

test("an empty past week omits empty sections and today's figures", () => {
  expect(formatWeeklyReport(translator, { student: buildStudentDetail(), week: pastWeek, tasks }).split('\n')).toEqual([
    'Weekly study report: Elif Yılmaz',
    '28 Dec – 3 Jan 2027',
    '',
    'Summary',
    '• Study time: 0 min',
    '• Questions: 0',
    '• Days with the goal reached: 0 / 7',
  ]);
});

test("lists only the week's mock exams", () => {
  const student = buildStudentDetail({
    mockExams: [
      buildExam({ 'tyt-turkish': [30, 5] }, { title: 'Özdebir 2', date: '2027-01-06' }),
      buildExam({ 'tyt-turkish': [20, 5] }, { title: 'Özdebir 1', date: '2027-01-03' }),
    ],
  });

  expect(formatWeeklyReport(translator, { student, week: currentWeek, tasks })).toContain(
    'Mock exams\n• Özdebir 2 (6 Jan): 28.75 net\n\n',
  );
});

test('shows no net for a school student', () => {
  const student = buildStudentDetail({ examTrack: 'School' });

  expect(formatWeeklyReport(translator, { student, week: currentWeek, tasks })).toContain('40 · 75% accuracy\n');
});

test('uses Turkish words and number formats', () => {
  const report = formatWeeklyReport(getTranslator('tr', 'tr-TR', true), {
    student: buildStudentDetail(),
    week: currentWeek,
    tasks,
  });

  expect(report).toMatch(/Çözülen soru: 40 · .*%75.* · 27,5 net/);
});
