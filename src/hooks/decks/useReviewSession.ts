import { useState } from 'react';

import { useAccountState } from '@/hooks/useAccountState';
import { useHaptics } from '@/hooks/useHaptics';
import { useRecord } from '@/hooks/useRecord';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import type { CardRating } from '@/lib/decks/card-schedule';
import { advanceReviewSession, createReviewSession, type ReviewSession } from '@/lib/decks/review-session';
import type { Flashcard } from '@/lib/records';
import { rateCard, revertRating } from '@/services/decks/deck-actions';
import { selectReviewCards } from '@/services/decks/deck-selectors';
import { selectRecord } from '@/services/storage/record-selectors';

type Review = {
  session: ReviewSession;
  /** Undefined once the review is over. */
  card: Flashcard | undefined;
  canUndo: boolean;
  submitRating: (rating: CardRating) => void;
  undoRating: () => void;
};

/** The state before the latest rating. */
type UndoSnapshot = { session: ReviewSession; card: Flashcard };

/** Reviews the cards that were due when the screen opened: in the deck `deckId`, or in all decks if it is null. */
export function useReviewSession(deckId: string | null): Review {
  const services = useServices();
  const today = useToday();
  const playHaptic = useHaptics();
  const [session, setSession] = useState(() =>
    createReviewSession(selectReviewCards(services.store.getState(), deckId, today)),
  );
  const [undoSnapshot, setUndoSnapshot] = useState<UndoSnapshot | null>(null);
  const cardId = useAccountState((state) =>
    session.queuedIds.find((id) => selectRecord(state, 'cards', id)?.deletedAt === null),
  );
  const card = useRecord('cards', cardId ?? null);

  function submitRating(rating: CardRating): void {
    if (!card) return;
    const nextSession = advanceReviewSession(session, rateCard(services, card, rating), rating);
    playHaptic(nextSession.queuedIds.length === 0 ? 'success' : 'tap');
    setUndoSnapshot({ session, card });
    setSession(nextSession);
  }

  function undoRating(): void {
    if (!undoSnapshot) return;
    revertRating(services, undoSnapshot.card);
    setSession(undoSnapshot.session);
    setUndoSnapshot(null);
  }

  return { session, card, canUndo: undoSnapshot !== null, submitRating, undoRating };
}
