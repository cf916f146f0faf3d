import { getTranslator } from '@/i18n/translator';
import { createTaskSchema, toTaskInput } from '@/services/tasks/task-schema';

const schema = createTaskSchema(getTranslator('en', 'en-US', true).t);
const INPUT = { ...toTaskInput(undefined), title: 'Optics' };

test.each([
  ['', null],
  ['0', null],
  [' 1.000 ', 1000],
])('the question target "%s" is stored as %s', (targetQuestionCount, expectedCount) => {
  expect(schema.parse({ ...INPUT, targetQuestionCount }).targetQuestionCount).toBe(expectedCount);
});

test.each([
  [{ title: '   ' }, 'Fill in this field.'],
  [{ title: 'a'.repeat(81) }, 'Use at most 80 characters. You have 81.'],
  [{ note: 'a'.repeat(501) }, 'Use at most 500 characters. You have 501.'],
  [{ targetQuestionCount: '5001' }, 'Enter a number from 0 to 5,000.'],
])('invalid input %# is refused with its cause', (changes, expectedMessage) => {
  expect(schema.safeParse({ ...INPUT, ...changes }).error?.issues[0]?.message).toBe(expectedMessage);
});
