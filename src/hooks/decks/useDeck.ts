import { useRecord } from '@/hooks/useRecord';
import type { Deck } from '@/lib/records';

/** Returns undefined for a deleted deck too. */
export function useDeck(deckId: string | null | undefined): Deck | undefined {
  const deck = useRecord('decks', deckId ?? null);
  return deck?.deletedAt === null ? deck : undefined;
}
