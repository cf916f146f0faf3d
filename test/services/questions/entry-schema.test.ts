import { getTranslator } from '@/i18n/translator';
import { createEntrySchema } from '@/services/questions/entry-schema';

import { TEST_SUBJECT } from '../../support/record-builders';
import { TEST_DATE } from '../../support/test-time';

const schema = createEntrySchema(getTranslator('en', 'en-US', null).t, TEST_DATE);
const target = { subjectId: TEST_SUBJECT.id, topicId: null };
const validInput = { target, counts: { solved: ' 500', correct: '400', blankCount: '' }, date: '2026-12-31' };

test('accepts 500 questions on a past date', () => {
  expect(schema.parse(validInput)).toEqual({ ...validInput, counts: { solved: 500, correct: 400, blankCount: 0 } });
});

test.each([
  ['target', 'Choose a subject for these questions.', { target: null }],
  ['date', 'Choose today or an earlier day.', { date: '2027-01-09' }],
  ['counts.solved', 'Enter how many questions you solved.', { counts: { solved: '0', correct: '0', blankCount: '0' } }],
  ['counts.solved', 'Enter a number from 0 to 500.', { counts: { solved: '501', correct: '0', blankCount: '0' } }],
  [
    'counts.correct',
    'Correct can’t be more than solved.',
    { counts: { solved: '10', correct: '12', blankCount: '0' } },
  ],
])('refuses %s with "%s"', (path, message, changes) => {
  expect(schema.safeParse({ ...validInput, ...changes }).error?.issues).toMatchObject([
    { path: path.split('.'), message },
  ]);
});
