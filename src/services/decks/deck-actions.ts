import { scheduleCard, type CardRating, type CardText } from '@/lib/decks/card-schedule';
import type { Flashcard } from '@/lib/records';
import type { Services } from '@/services/create-services';

import { selectDeckCards } from './deck-selectors';

/** The id is assigned before saving, so that a double tap on Save stores the card once. */
export type NewCard = CardText & { id: string };

export function addCards({ records }: Services, deckId: string, cards: readonly NewCard[]): void {
  for (const { id, front, back } of cards) {
    records.saveRecord('cards', id, { deckId, front, back, lastReviewedAt: null, schedule: null });
  }
}

/** Deletes the deck with its cards. Its quiz attempts stay. */
export function deleteDeck({ records, store }: Services, deckId: string): void {
  const cardIds = selectDeckCards(store.getState(), deckId).map(({ id }) => id);
  records.deleteRecords('decks', [deckId]);
  records.deleteRecords('cards', cardIds);
}

/** Stores the next schedule of `card` and returns the card with it. */
export function rateCard({ records, adapters }: Services, card: Flashcard, rating: CardRating): Flashcard {
  const changes = scheduleCard(card, rating, adapters.clock.getNowMs());
  records.updateRecord('cards', card.id, changes);
  return { ...card, ...changes };
}
