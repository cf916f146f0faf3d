import { z } from 'zod';

import type { Translate } from '@/i18n/translate';
import { getWrongCount, type QuestionCounts } from '@/lib/question-counts';
import { zQuestionEntry } from '@/services/api/generated/zod.gen';

import { createWholeNumberSchema, getNumberRange } from './field-schemas';

/** The counts as typed. */
export type QuestionCountInput = Record<keyof QuestionCounts, string>;

export const QUESTION_COUNT_RANGE = getNumberRange(zQuestionEntry.shape.solved);

export function toQuestionCountInput({ solved, correct, blankCount }: QuestionCounts): QuestionCountInput {
  return { solved: String(solved), correct: String(correct), blankCount: String(blankCount) };
}

export function createQuestionCountSchema(t: Translate): z.ZodType<QuestionCounts, QuestionCountInput> {
  const countSchema = createWholeNumberSchema(t, QUESTION_COUNT_RANGE);
  return z
    .object({ solved: countSchema, correct: countSchema, blankCount: countSchema })
    .superRefine((counts, context) => {
      if (counts.correct > counts.solved) {
        context.addIssue({ code: 'custom', path: ['correct'], message: t('common.validation.correctExceedsSolved') });
      } else if (getWrongCount(counts) < 0) {
        context.addIssue({ code: 'custom', path: ['blankCount'], message: t('common.validation.blankExceedsRest') });
      }
    });
}
