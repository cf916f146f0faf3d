import { z } from 'zod';

import type { Translate } from '@/i18n/translate';
import type { LocalDate } from '@/lib/local-date';
import { EXAM_TESTS, type ExamSection, type ExamTest } from '@/lib/mock-exams/exam-formats';
import { getWrongCount } from '@/lib/question-counts';
import type { MockExam } from '@/lib/records';
import { zMockExam } from '@/services/api/generated/zod.gen';
import { createTextSchema, createWholeNumberSchema } from '@/services/forms/field-schemas';
import { createStudyDateSchema } from '@/services/questions/entry-schema';

/** One test's answers as typed. A test whose fields are both empty is left out. */
export type TestInput = { correct: string; wrong: string };

const EMPTY_TEST_INPUT: TestInput = { correct: '', wrong: '' };

/** `tests` is keyed by `sectionKey`. */
export type ExamInput = { title: string; date: LocalDate; tests: Record<string, TestInput> };

export type ExamValues = Pick<MockExam, 'title' | 'date' | 'sections'>;

/** Every known test gets a value, so that the form is not dirty once another exam type's fields register. */
export function toTestInputs(sections: readonly ExamSection[]): ExamInput['tests'] {
  const inputs = Object.fromEntries(EXAM_TESTS.map(({ sectionKey }) => [sectionKey, EMPTY_TEST_INPUT]));
  for (const section of sections) {
    inputs[section.sectionKey] = { correct: String(section.correct), wrong: String(getWrongCount(section)) };
  }
  return inputs;
}

/** Parses one test's input into a section with its blank count; null if the test is left out. */
export function parseTestInput(
  t: Translate,
  { sectionKey, questionCount }: ExamTest,
  input: TestInput = EMPTY_TEST_INPUT,
): z.ZodSafeParseResult<ExamSection> | null {
  if (input.correct.trim() === '' && input.wrong.trim() === '') return null;
  const countSchema = createWholeNumberSchema(t, { min: 0, max: questionCount });
  return z
    .object({ correct: countSchema, wrong: countSchema })
    .transform(({ correct, wrong }) => ({
      sectionKey,
      solved: questionCount,
      correct,
      blankCount: questionCount - correct - wrong,
    }))
    .refine(({ blankCount }) => blankCount >= 0, {
      path: ['wrong'],
      message: t('mockExams.form.tooManyAnswers', { max: questionCount }),
    })
    .safeParse(input);
}

function createSectionsSchema(t: Translate, tests: readonly ExamTest[]): z.ZodType<ExamSection[], ExamInput['tests']> {
  return z.custom<ExamInput['tests']>().transform((inputs, context) =>
    tests.flatMap((test) => {
      const result = parseTestInput(t, test, inputs[test.sectionKey]);
      for (const { path, message } of result?.error?.issues ?? []) {
        context.addIssue({ code: 'custom', path: [test.sectionKey, ...path], message });
      }
      return result?.data ?? [];
    }),
  );
}

export function createExamSchema(
  t: Translate,
  tests: readonly ExamTest[],
  today: LocalDate,
): z.ZodType<ExamValues, ExamInput> {
  return z
    .object({
      title: createTextSchema(t, zMockExam.shape.title),
      date: createStudyDateSchema(t, today),
      tests: createSectionsSchema(t, tests),
    })
    .transform(({ tests: sections, ...fields }) => ({ ...fields, sections }))
    .refine(({ sections }) => sections.length > 0, {
      path: ['tests', tests[0]?.sectionKey ?? '', 'correct'],
      message: t('mockExams.form.testRequired'),
    });
}
