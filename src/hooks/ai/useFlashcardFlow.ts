import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';

import { useDeckTarget } from '@/hooks/decks/useDeckTarget';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useOverlays } from '@/hooks/useOverlays';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import type { CardText } from '@/lib/decks/card-schedule';
import { joinDetails } from '@/lib/join-details';
import type { Deck, StudyTarget } from '@/lib/records';
import { generateCards } from '@/services/ai/generate-cards';
import { createNotesSchema } from '@/services/ai/notes-schema';
import type { GeneratedList } from '@/services/ai/run-generation';
import { addDistinctCards, type NewCard } from '@/services/decks/deck-actions';
import { createTargetSchema } from '@/services/forms/field-schemas';

import { useGeneration, type Generation } from './useGeneration';
import { useResultGuard } from './useResultGuard';

const DEFAULT_CARD_COUNT = 10;

export type FlashcardInput = { target: StudyTarget | null; notes: string; cardCount: number };

type FlashcardFlow = {
  control: Control<FlashcardInput>;
  target: StudyTarget | null;
  hasNotes: boolean;
  generation: Generation<FlashcardInput>;
  /** Null until a generation succeeds. */
  result: GeneratedList<CardText> | null;
  submitNotes: () => void;
  returnToNotes: () => void;
  confirmReturnToNotes: () => void;
  saveCards: (deckId: string, cards: readonly NewCard[]) => void;
};

/** Holds the state of the flashcard generator, from the notes form to the save. `deck` sets the default topic. */
export function useFlashcardFlow(deck: Deck | undefined): FlashcardFlow {
  const services = useServices();
  const { t } = useTranslator();
  const { showToast } = useOverlays();
  const [result, setResult] = useState<GeneratedList<CardText> | null>(null);
  const [savedDeckId, setSavedDeckId] = useState<string | null>(null);
  const { control, handleSubmit } = useForm<FlashcardInput>({
    mode: 'onChange',
    resolver: zodResolver(
      z.object({ target: createTargetSchema(t).nullable(), notes: createNotesSchema(t), cardCount: z.number() }),
    ),
    defaultValues: { target: useDeckTarget(deck), notes: '', cardCount: DEFAULT_CARD_COUNT },
  });
  const [notes, target] = useWatch({ control, name: ['notes', 'target'] });
  const hasNotes = notes.trim() !== '';
  const generation = useGeneration(
    (input: FlashcardInput, options) => generateCards(services, input.notes, input.cardCount, options),
    setResult,
  );

  const returnToNotes = (): void => setResult(null);
  const confirmReturnToNotes = useResultGuard('cards', result !== null && savedDeckId === null, returnToNotes);
  useLeaveGuard(hasNotes && result === null);

  // Navigates in an effect, after the render that disables the guard.
  useEffect(() => {
    if (savedDeckId !== null) router.dismissTo(`/student/decks/${savedDeckId}`);
  }, [savedDeckId]);

  function saveCards(deckId: string, cards: readonly NewCard[]): void {
    const savedCount = addDistinctCards(services, deckId, cards);
    const skippedCount = cards.length - savedCount;
    showToast({
      message: joinDetails([
        savedCount > 0 ? t('ai.cards.saved', { count: savedCount }) : null,
        skippedCount > 0 ? t('ai.cards.skipped', { count: skippedCount }) : null,
      ]),
    });
    setSavedDeckId(deckId);
  }

  return {
    control,
    target,
    hasNotes,
    generation,
    result,
    submitNotes: () => void handleSubmit(generation.startGeneration)(),
    returnToNotes,
    confirmReturnToNotes,
    saveCards,
  };
}
