import { getExamNet, getNetChange, listExamComparisons } from '@/lib/mock-exams/exam-results';

import { buildExam } from '../../support/exam-builders';

test.each([
  [{ 'tyt-turkish': [30, 8] }, 28],
  [{ 'lgs-math': [17, 1] }, 16.67],
  [{ 'ayt-math': [1, 10] }, -1.5],
  [{ 'tyt-turkish': [30, 8], 'tyt-science': [0, 6] }, 26.5],
] as const)('the net of %j is %d', (answers, expectedNet) => {
  expect(getExamNet(buildExam(answers))).toBeCloseTo(expectedNet);
});

test('equal nets in thirds have a change of exactly 0', () => {
  expect(getNetChange(buildExam({ 'lgs-math': [3, 7] }), buildExam({ 'lgs-math': [1, 1] })) === 0).toBe(true);
});

test('a first exam has no change', () => {
  expect(getNetChange(buildExam({ 'tyt-math': [20, 0] }), undefined)).toBeNull();
});

test('pairs each exam with the latest earlier exam of its type', () => {
  const firstTyt = buildExam({ 'tyt-math': [20, 0] }, { date: '2026-12-01' });
  const ayt = buildExam({ 'ayt-math': [10, 0] }, { date: '2026-12-08' });
  const secondTyt = buildExam({ 'tyt-math': [25, 0] }, { date: '2026-12-15' });

  expect(listExamComparisons([ayt, secondTyt, firstTyt])).toEqual([
    { exam: secondTyt, previousExam: firstTyt },
    { exam: ayt, previousExam: undefined },
    { exam: firstTyt, previousExam: undefined },
  ]);
});

test('orders two exams of one day by creation time', () => {
  const morningExam = buildExam({ 'tyt-math': [20, 0] }, { createdAt: '2027-01-08T07:00:00.000Z' });
  const eveningExam = buildExam({ 'tyt-math': [25, 0] }, { createdAt: '2027-01-08T17:00:00.000Z' });

  expect(listExamComparisons([morningExam, eveningExam])[0]).toEqual({ exam: eveningExam, previousExam: morningExam });
});

describe('with a single-test exam between two exams of several tests', () => {
  const firstExam = buildExam({ 'tyt-turkish': [30, 0], 'tyt-math': [20, 0] }, { date: '2026-12-01' });
  const mathExam = buildExam({ 'tyt-math': [24, 0] }, { date: '2026-12-03' });
  const lastExam = buildExam({ 'tyt-turkish': [31, 0], 'tyt-math': [22, 0] }, { date: '2026-12-08' });
  const [lastComparison, mathComparison] = listExamComparisons([firstExam, mathExam, lastExam]);

  test('the single-test exam is compared on its own test', () => {
    expect(getNetChange(mathExam, mathComparison?.previousExam)).toBe(4);
  });

  test('the next total is compared with the previous total', () => {
    expect(getNetChange(lastExam, lastComparison?.previousExam)).toBe(3);
  });
});

test('single-test exams of different tests are not compared', () => {
  const exams = [buildExam({ 'tyt-math': [24, 0] }), buildExam({ 'tyt-science': [12, 0] }, { date: '2026-12-01' })];

  expect(listExamComparisons(exams)[0]?.previousExam).toBeUndefined();
});
