import { listExamTests } from '@/lib/mock-exams/exam-formats';

import { buildExam } from '../../support/exam-builders';

test.each([
  ['TYT', [40, 20, 40, 20]],
  ['YDT', [80]],
  ['LGS', [20, 10, 10, 10, 20, 20]],
] as const)('%s has tests of %j questions', (examType, expectedCounts) => {
  expect(listExamTests(examType, 'SAY').map(({ questionCount }) => questionCount)).toEqual(expectedCounts);
});

test.each([
  ['SAY', ['math', 'science']],
  ['EA', ['literatureSocial1', 'math']],
  ['SOZ', ['literatureSocial1', 'social2']],
  ['DIL', ['literatureSocial1', 'social2', 'math', 'science']],
  [null, ['literatureSocial1', 'social2', 'math', 'science']],
] as const)('AYT for the field %s has the tests %j', (examField, expectedNames) => {
  expect(listExamTests('AYT', examField).map(({ name }) => name)).toEqual(expectedNames);
});

test('keeps a stored test that the current field lacks', () => {
  const { sections } = buildExam({ 'ayt-math': [20, 4], 'ayt-science': [25, 5] });

  expect(listExamTests('AYT', 'EA', sections).map(({ name }) => name)).toEqual([
    'literatureSocial1',
    'math',
    'science',
  ]);
});

test('keeps a stored test with an unknown sectionKey', () => {
  const sections = [{ sectionKey: 'ydt-listening', solved: 25, correct: 20, blankCount: 0 }];

  expect(listExamTests('YDT', null, sections)).toContainEqual({
    sectionKey: 'ydt-listening',
    name: 'unknown',
    questionCount: 25,
  });
});
