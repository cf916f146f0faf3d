import { filterDueCards } from '@/lib/decks/card-schedule';
import type { LocalDate } from '@/lib/local-date';
import { memoizeByIdentity } from '@/lib/memoize';
import type { Deck, Flashcard } from '@/lib/records';
import type { AccountState } from '@/services/storage/account-state';
import { selectRecords } from '@/services/storage/record-selectors';
import type { Partition, Table } from '@/services/storage/table';

export type DeckCounts = { cardCount: number; dueCount: number };

const sortDecks = memoizeByIdentity((decks: readonly Deck[]) =>
  [...decks].sort((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt)),
);

/** Returns the decks newest first. */
export function selectDecks(state: AccountState): readonly Deck[] {
  return sortDecks(selectRecords(state, 'decks'));
}

const groupCardsByDeckId = memoizeByIdentity((partition: Partition<Flashcard>) => {
  const cardsByDeckId = new Map<string, Flashcard[]>();
  for (const { record } of Object.values(partition)) {
    if (record.deletedAt !== null) continue;
    const cards = cardsByDeckId.get(record.deckId) ?? [];
    cards.push(record);
    cardsByDeckId.set(record.deckId, cards);
  }
  return cardsByDeckId;
});

const listCardGroups = memoizeByIdentity((table: Table<Flashcard>) => Object.values(table).map(groupCardsByDeckId));

/** Returns a new array of the deck's cards, in storage order. */
export function selectDeckCards(state: AccountState, deckId: string): Flashcard[] {
  return listCardGroups(state.tables.cards)
    .map((cardsByDeckId) => cardsByDeckId.get(deckId))
    .filter((cards) => cards !== undefined)
    .flat();
}

export function selectDeckCounts(state: AccountState, deckId: string, today: LocalDate): DeckCounts {
  const cards = selectDeckCards(state, deckId);
  return { cardCount: cards.length, dueCount: filterDueCards(cards, today).length };
}

/** A `deckId` of null selects every deck. */
function selectCardsInScope(state: AccountState, deckId: string | null): Flashcard[] {
  const decks = selectDecks(state).filter(({ id }) => deckId === null || id === deckId);
  return decks.flatMap(({ id }) => selectDeckCards(state, id));
}

/** Returns the earliest `dueAt` in the deck `deckId`, or in any deck if it is null. */
export function selectEarliestDueAt(state: AccountState, deckId: string | null): string | undefined {
  return selectCardsInScope(state, deckId)
    .flatMap(({ schedule }) => schedule?.dueAt ?? [])
    .sort()[0];
}

/**
 * Returns the due cards of the deck `deckId`, or of every deck if it is null: the longest overdue first, new
 * ones last. A single deck with nothing due is reviewed early, in full.
 */
export function selectReviewCards(state: AccountState, deckId: string | null, today: LocalDate): Flashcard[] {
  const cards = selectCardsInScope(state, deckId);
  const getDueAtMs = ({ schedule }: Flashcard): number =>
    schedule ? Date.parse(schedule.dueAt) : Number.MAX_SAFE_INTEGER;
  const dueCards = filterDueCards(cards, today);
  const isEarlyReview = deckId !== null && dueCards.length === 0;
  return (isEarlyReview ? cards : dueCards).sort((left, right) => getDueAtMs(left) - getDueAtMs(right));
}

/**
 * Returns a selector of the number of cards due on `today`, without those of a deleted or missing deck.
 * It runs after every rating, and recounts only the partition that changed.
 */
export function createDueCountSelector(today: LocalDate): (state: AccountState) => number {
  const getDueCardFinder = memoizeByIdentity((decks: readonly Deck[]) => {
    const deckIds = new Set(decks.map(({ id }) => id));
    return memoizeByIdentity((cardsByDeckId: ReadonlyMap<string, Flashcard[]>) =>
      filterDueCards(
        [...cardsByDeckId].flatMap(([deckId, cards]) => (deckIds.has(deckId) ? cards : [])),
        today,
      ),
    );
  });
  return (state) => {
    const findDueCards = getDueCardFinder(selectDecks(state));
    return listCardGroups(state.tables.cards).reduce((dueCount, group) => dueCount + findDueCards(group).length, 0);
  };
}
