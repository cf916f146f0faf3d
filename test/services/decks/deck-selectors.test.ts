import { scheduleCard } from '@/lib/decks/card-schedule';
import { deleteDeck, rateCard } from '@/services/decks/deck-actions';
import { createDueCountSelector, selectReviewCards } from '@/services/decks/deck-selectors';
import { selectRecords } from '@/services/storage/record-selectors';

import { buildRecord } from '../../support/record-builders';
import { createTestServices } from '../../support/test-services';
import { DAY_MS, TEST_DATE, TEST_START_MS } from '../../support/test-time';

const DECK = buildRecord('decks');
const CARDS = [buildRecord('cards', { deckId: DECK.id }), buildRecord('cards', { deckId: DECK.id })];

test('lowers the due count after a rating', async () => {
  const services = await createTestServices({ records: { decks: [DECK], cards: CARDS } });
  const selectDueCount = createDueCountSelector(TEST_DATE);
  const initialCount = selectDueCount(services.store.getState());

  rateCard(services, CARDS[0], 'good');

  expect([initialCount, selectDueCount(services.store.getState())]).toEqual([2, 1]);
});

test('does not count a card that was pulled before its deck', async () => {
  const { store } = await createTestServices({ records: { cards: CARDS } });

  expect(createDueCountSelector(TEST_DATE)(store.getState())).toBe(0);
});

test('orders overdue cards before new ones', async () => {
  const overdueCard = { ...CARDS[1], ...scheduleCard(CARDS[1], 'good', TEST_START_MS - 9 * DAY_MS) };
  const { store } = await createTestServices({ records: { decks: [DECK], cards: [CARDS[0], overdueCard] } });

  expect(selectReviewCards(store.getState(), null, TEST_DATE)).toEqual([overdueCard, CARDS[0]]);
});

test('reviews a whole deck early when none of its cards is due', async () => {
  const cards = CARDS.map((card) => ({ ...card, ...scheduleCard(card, 'easy', TEST_START_MS) }));
  const { store } = await createTestServices({ records: { decks: [DECK], cards } });

  expect(selectReviewCards(store.getState(), DECK.id, TEST_DATE)).toEqual(cards);
});

test('deleting a deck deletes its cards and no others', async () => {
  const otherCard = buildRecord('cards');
  const services = await createTestServices({ records: { decks: [DECK], cards: [...CARDS, otherCard] } });

  deleteDeck(services, DECK.id);

  expect(selectRecords(services.store.getState(), 'cards')).toEqual([otherCard]);
});
