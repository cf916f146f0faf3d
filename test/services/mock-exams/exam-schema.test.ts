import { getTranslator } from '@/i18n/translator';
import { listExamTests } from '@/lib/mock-exams/exam-formats';
import { createExamSchema, toTestInputs, type ExamInput } from '@/services/mock-exams/exam-schema';

import { buildExam } from '../../support/exam-builders';
import { TEST_DATE } from '../../support/test-time';

function parseExam(input: Partial<ExamInput>) {
  const schema = createExamSchema(getTranslator('en', 'en-US', null).t, listExamTests('TYT', null), TEST_DATE);
  return schema.safeParse({ title: '', date: TEST_DATE, tests: { 'tyt-math': { correct: '1', wrong: '' } }, ...input });
}

test.each([
  [
    { correct: '30', wrong: '8' },
    { correct: 30, blankCount: 2 },
  ],
  [
    { correct: ' 40 ', wrong: '' },
    { correct: 40, blankCount: 0 },
  ],
  [
    { correct: '0', wrong: '' },
    { correct: 0, blankCount: 40 },
  ],
])('derives the blank count of %j', (input, expectedCounts) => {
  expect(parseExam({ tests: { 'tyt-math': input } }).data?.sections).toEqual([
    { sectionKey: 'tyt-math', solved: 40, ...expectedCounts },
  ]);
});

test('leaves out empty tests and the tests of another exam type', () => {
  const { sections } = buildExam({ 'tyt-turkish': [30, 8], 'tyt-science': [9, 3] });

  const result = parseExam({ tests: { ...toTestInputs(sections), 'ayt-math': { correct: '99', wrong: '' } } });

  expect(result.data?.sections).toEqual(sections);
});

test.each([
  [
    { tests: { 'tyt-social': { correct: '21', wrong: '' } } },
    'tests.tyt-social.correct',
    'Enter a number from 0 to 20.',
  ],
  [
    { tests: { 'tyt-social': { correct: '15', wrong: '6' } } },
    'tests.tyt-social.wrong',
    'Correct and wrong together can’t be more than 20.',
  ],
  [
    { tests: { 'tyt-social': { correct: '12,5', wrong: '' } } },
    'tests.tyt-social.correct',
    'Enter a whole number, such as 20.',
  ],
  [{ tests: toTestInputs([]) }, 'tests.tyt-turkish.correct', 'Enter the result of at least one test.'],
  [{ title: 'x'.repeat(61) }, 'title', 'Use at most 60 characters. You have 61.'],
  [{ date: '2027-01-09' }, 'date', 'Choose today or an earlier day.'],
])('refuses input %# with an error on its field', (input, path, message) => {
  expect(parseExam(input).error?.issues).toMatchObject([{ path: path.split('.'), message }]);
});
