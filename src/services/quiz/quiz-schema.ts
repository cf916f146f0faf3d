import { z } from 'zod';

import type { Translate } from '@/i18n/translate';
import { MIN_QUESTION_COUNT } from '@/lib/quiz/quiz-questions';
import { createNotesSchema } from '@/services/ai/notes-schema';

export const QUIZ_SOURCES = ['notes', 'deck'] as const;

/** The questions come from the deck `deckId`, or from `notes` if it is null. */
export type QuizRequest = { deckId: string | null; notes: string; questionCount: number };

export type QuizInput = QuizRequest & { source: (typeof QUIZ_SOURCES)[number] };

/** Validates only the chosen source, so that the other one keeps whatever was entered. */
export function createQuizSchema(
  t: Translate,
  countCards: (deckId: string) => number,
): z.ZodType<QuizRequest, QuizInput> {
  const fields = { deckId: z.string().nullable(), notes: z.string(), questionCount: z.number() };
  const deckIdSchema = fields.deckId.refine(
    (deckId) => deckId !== null && countCards(deckId) >= MIN_QUESTION_COUNT,
    t('ai.quiz.deckRequired', { count: MIN_QUESTION_COUNT }),
  );
  return z
    .discriminatedUnion('source', [
      z.object({ ...fields, source: z.literal('notes'), notes: createNotesSchema(t) }),
      z.object({ ...fields, source: z.literal('deck'), deckId: deckIdSchema }),
    ])
    .transform(({ source, deckId, ...request }) => ({ ...request, deckId: source === 'deck' ? deckId : null }));
}
