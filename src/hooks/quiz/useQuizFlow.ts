import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';

import { useGeneration, type Generation } from '@/hooks/ai/useGeneration';
import { useResultGuard } from '@/hooks/ai/useResultGuard';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRecord } from '@/hooks/useRecord';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import { MIN_QUESTION_COUNT, type QuizQuestion } from '@/lib/quiz/quiz-questions';
import type { Deck, QuizAttempt } from '@/lib/records';
import type { QuizItem } from '@/services/api/generated/types.gen';
import { selectDeckCards } from '@/services/decks/deck-selectors';
import { generateQuizQuestions, saveQuizAttempt } from '@/services/quiz/quiz-actions';
import { createQuizSchema, type QuizInput, type QuizRequest } from '@/services/quiz/quiz-schema';

type Quiz = { deckId: string | null; questions: QuizQuestion[] };

type QuizFlow = {
  control: Control<QuizInput, unknown, QuizRequest>;
  hasNotes: boolean;
  generation: Generation<QuizRequest>;
  /** Null until a generation succeeds. */
  quiz: Quiz | null;
  /** Defined once every question is answered. */
  attempt: QuizAttempt | undefined;
  submitSource: () => void;
  saveAnswers: (items: QuizItem[]) => void;
  returnToSource: () => void;
};

/** Holds the state of the quiz generator, from the source form to the saved attempt. `deck` sets the default source. */
export function useQuizFlow(deck: Deck | undefined): QuizFlow {
  const services = useServices();
  const { t } = useTranslator();
  const [quiz, setQuiz] = useState<Quiz | null>(null);
  const [attemptId, setAttemptId] = useState<string | null>(null);
  const attempt = useRecord('quizAttempts', attemptId);
  const { control, handleSubmit } = useForm<QuizInput, unknown, QuizRequest>({
    mode: 'onChange',
    resolver: zodResolver(createQuizSchema(t, (deckId) => selectDeckCards(services.store.getState(), deckId).length)),
    defaultValues: {
      source: deck ? 'deck' : 'notes',
      deckId: deck?.id ?? null,
      notes: '',
      questionCount: MIN_QUESTION_COUNT,
    },
  });
  const hasNotes = useWatch({ control, name: 'notes' }).trim() !== '';
  const generation = useGeneration(
    async (request: QuizRequest, options) => ({
      deckId: request.deckId,
      questions: await generateQuizQuestions(services, request, options),
    }),
    setQuiz,
  );

  function returnToSource(): void {
    setQuiz(null);
    setAttemptId(null);
  }

  useResultGuard('quiz', quiz !== null && attemptId === null, returnToSource);
  useLeaveGuard(hasNotes && quiz === null);

  return {
    control,
    hasNotes,
    generation,
    quiz,
    attempt,
    submitSource: () => void handleSubmit(generation.startGeneration)(),
    saveAnswers: (items) => setAttemptId(saveQuizAttempt(services, quiz?.deckId ?? null, items)),
    returnToSource,
  };
}
