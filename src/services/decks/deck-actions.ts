import { getCardKey } from '@/lib/decks/card-duplicates';
import { scheduleCard, type CardRating, type CardText } from '@/lib/decks/card-schedule';
import type { Flashcard } from '@/lib/records';
import type { Services } from '@/services/create-services';
import { selectRecord } from '@/services/storage/record-selectors';

import { selectDeckCards } from './deck-selectors';

/** The id is assigned before saving, so that a double tap on Save stores the card once. */
export type NewCard = CardText & { id: string };

export function addCard({ records }: Services, deckId: string, { id, front, back }: NewCard): void {
  records.saveRecord('cards', id, { deckId, front, back, lastReviewedAt: null, schedule: null });
}

/** Adds those of `cards` that duplicate no other card of the deck, and returns their number. */
export function addDistinctCards(services: Services, deckId: string, cards: readonly NewCard[]): number {
  const newIds = new Set(cards.map(({ id }) => id));
  const otherCards = selectDeckCards(services.store.getState(), deckId).filter(({ id }) => !newIds.has(id));
  const existingKeys = new Set(otherCards.map(getCardKey));
  const distinctCards = cards.filter((card) => !existingKeys.has(getCardKey(card)));
  for (const card of distinctCards) addCard(services, deckId, card);
  return distinctCards.length;
}

/** Keeps the card's schedule. It restores a card that sync deleted while its form was open. */
export function editCard({ records, store }: Services, cardId: string, text: CardText): void {
  const card = selectRecord(store.getState(), 'cards', cardId);
  if (card) records.saveRecord('cards', cardId, { ...card, ...text });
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

/** Restores the schedule of `previousCard`, the card as it was passed to `rateCard`. */
export function revertRating({ records }: Services, previousCard: Flashcard): void {
  const { id, schedule, lastReviewedAt } = previousCard;
  records.updateRecord('cards', id, { schedule, lastReviewedAt });
}
