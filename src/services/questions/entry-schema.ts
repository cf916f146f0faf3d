import { z } from 'zod';

import type { Translate } from '@/i18n/translate';
import type { LocalDate } from '@/lib/local-date';
import type { QuestionCounts } from '@/lib/question-counts';
import type { StudyTarget } from '@/lib/records';
import { createTargetSchema } from '@/services/forms/field-schemas';
import {
  createQuestionCountSchema,
  toQuestionCountInput,
  type QuestionCountInput,
} from '@/services/forms/question-count-schema';

export type EntryInput = { target: StudyTarget | null; counts: QuestionCountInput; date: LocalDate };

export type EntryValues = { target: StudyTarget; counts: QuestionCounts; date: LocalDate };

export function toEntryInput(target: StudyTarget | null, counts: QuestionCounts, date: LocalDate): EntryInput {
  return {
    target: target && { subjectId: target.subjectId, topicId: target.topicId },
    counts: toQuestionCountInput(counts),
    date,
  };
}

export function createStudyDateSchema(t: Translate, today: LocalDate): z.ZodType<LocalDate, LocalDate> {
  return z.string().refine((date) => date <= today, t('questions.entry.futureDate'));
}

export function createEntrySchema(t: Translate, today: LocalDate): z.ZodType<EntryValues, EntryInput> {
  return z.object({
    target: createTargetSchema(t),
    counts: createQuestionCountSchema(t).refine(({ solved }) => solved > 0, {
      path: ['solved'],
      message: t('questions.entry.solvedRequired'),
    }),
    date: createStudyDateSchema(t, today),
  });
}
