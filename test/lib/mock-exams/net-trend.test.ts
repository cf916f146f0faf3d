import { getNetTrend } from '@/lib/mock-exams/net-trend';

import { buildExam } from '../../support/exam-builders';

const exams = [
  buildExam({ 'tyt-turkish': [30, 8], 'tyt-math': [22, 0] }, { date: '2026-12-15' }),
  buildExam({ 'tyt-turkish': [35, 0], 'tyt-math': [25, 0] }, { date: '2026-12-01' }),
  buildExam({ 'tyt-turkish': [30, 0], 'tyt-social': [10, 0] }, { date: '2026-12-08' }),
];

test('summarizes the total net, oldest exam first', () => {
  expect(getNetTrend(exams)).toEqual({
    points: [
      { date: '2026-12-01', net: 60 },
      { date: '2026-12-08', net: 40 },
      { date: '2026-12-15', net: 50 },
    ],
    latestNet: 50,
    latestChange: 10,
    bestNet: 60,
    averageNet: 50,
  });
});

test('the trend of one test skips the exams that left it out', () => {
  expect(getNetTrend(exams, 'tyt-math')).toMatchObject({ points: [{ net: 25 }, { net: 22 }], latestChange: -3 });
});

test('a test that was never taken has no trend', () => {
  expect(getNetTrend(exams, 'tyt-science')).toBeNull();
});

test('a single-test exam leaves the trend of the total unchanged', () => {
  expect(getNetTrend([...exams, buildExam({ 'tyt-math': [30, 0] })])).toEqual(getNetTrend(exams));
});

test('a single-test exam extends the trend of its test', () => {
  expect(getNetTrend([...exams, buildExam({ 'tyt-math': [30, 0] })], 'tyt-math')?.latestChange).toBe(8);
});

test('the only test of YDT is its total', () => {
  expect(getNetTrend([buildExam({ 'ydt-language': [60, 8] })])?.latestNet).toBe(58);
});
