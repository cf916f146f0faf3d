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
