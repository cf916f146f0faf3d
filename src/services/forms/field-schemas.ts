import { z } from 'zod';

import type { Translate } from '@/i18n/translate';
import { parseWholeNumber } from '@/lib/parse-input';
import type { StudyTarget } from '@/lib/records';

export type NumberRange = { min: number; max: number };

/** Reads the limits of a generated schema's field, such as `zProfile.shape.workMin`. */
export function getNumberRange({ minValue, maxValue }: z.ZodNumber): NumberRange {
  return { min: minValue ?? 0, max: maxValue ?? Number.MAX_SAFE_INTEGER };
}

/** Trims typed text and checks it against the limits of a generated schema's field. */
export function createTextSchema(
  t: Translate,
  { minLength, maxLength }: Pick<z.ZodString, 'minLength' | 'maxLength'>,
): z.ZodString {
  const max = maxLength ?? Number.MAX_SAFE_INTEGER;
  return z
    .string()
    .trim()
    .min(minLength ?? 0, t('common.validation.required'))
    .max(max, {
      error: ({ input }) => t('common.validation.tooLong', { max, length: z.string().parse(input).length }),
    });
}

/** Parses typed text into a whole number within `range`. An empty field means 0. */
export function createWholeNumberSchema(t: Translate, range: NumberRange): z.ZodType<number, string> {
  const rangeMessage = t('common.validation.range', range);
  return z
    .string()
    .transform((text) => (text.trim() === '' ? 0 : parseWholeNumber(text)))
    .pipe(z.number(t('common.validation.wholeNumber')).min(range.min, rangeMessage).max(range.max, rangeMessage));
}

/** Requires a subject in a `TargetField`. */
export function createTargetSchema(t: Translate): z.ZodType<StudyTarget, StudyTarget | null> {
  const shape = { subjectId: z.string(), topicId: z.string().nullable() };
  return z.object(shape, t('questions.entry.targetRequired'));
}
