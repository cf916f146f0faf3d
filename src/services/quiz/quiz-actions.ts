import { questionOutputSchema } from '@/lib/ai/model-output';
import { splitNotes } from '@/lib/ai/note-chunks';
import { createQuizPrompt } from '@/lib/ai/prompts';
import {
  assembleQuiz,
  convertCardsToNotes,
  isAnsweredCorrectly,
  MIN_QUESTION_COUNT,
  type QuizQuestion,
} from '@/lib/quiz/quiz-questions';
import { generateList, type GenerationOptions } from '@/services/ai/run-generation';
import type { QuizItem } from '@/services/api/generated/types.gen';
import type { Services } from '@/services/create-services';
import { selectDeckCards } from '@/services/decks/deck-selectors';

import type { QuizRequest } from './quiz-schema';

/** Requested on top of `questionCount`, to replace invalid and duplicate questions. */
const EXTRA_QUESTION_COUNT = 2;

/** Returns `MIN_QUESTION_COUNT` to `questionCount` questions, or rejects. It stores nothing. */
export async function generateQuizQuestions(
  services: Services,
  { deckId, notes, questionCount }: QuizRequest,
  options: GenerationOptions,
): Promise<QuizQuestion[]> {
  const sourceText =
    deckId === null ? notes : convertCardsToNotes(selectDeckCards(services.store.getState(), deckId), Math.random);
  const chunks = splitNotes(sourceText, questionCount + EXTRA_QUESTION_COUNT);
  const request = { chunks, itemSchema: questionOutputSchema, createPrompt: createQuizPrompt };
  const { items } = await generateList(services, request, options);
  const questions = assembleQuiz(items, questionCount, Math.random);
  if (questions.length < MIN_QUESTION_COUNT) {
    throw new Error(`model output holds ${questions.length} valid questions, expected at least ${MIN_QUESTION_COUNT}`);
  }
  return questions;
}

/** Returns the new attempt's id. */
export function saveQuizAttempt({ records, adapters }: Services, deckId: string | null, items: QuizItem[]): string {
  return records.createRecord('quizAttempts', {
    deckId,
    items,
    score: items.filter(isAnsweredCorrectly).length,
    takenAt: new Date(adapters.clock.getNowMs()).toISOString(),
  });
}
