import { CARD_RATINGS, filterDueCards, getIntervalMs, scheduleCard } from '@/lib/decks/card-schedule';
import { zCard } from '@/services/api/generated/zod.gen';

import { buildRecord } from '../../support/record-builders';
import { DAY_MS, MINUTE_MS, TEST_START_MS } from '../../support/test-time';

const NEW_CARD = buildRecord('cards');
const LEARNED_CARD = { ...NEW_CARD, ...scheduleCard(NEW_CARD, 'good', TEST_START_MS) };

test.each([
  ['again', MINUTE_MS],
  ['hard', 2 * MINUTE_MS],
  ['good', 2 * DAY_MS],
  ['easy', 8 * DAY_MS],
] as const)('a new card rated %s returns after %i ms', (rating, expectedMs) => {
  expect(getIntervalMs(NEW_CARD, rating, TEST_START_MS)).toBe(expectedMs);
});

test('lengthens the interval of a card that is remembered again', () => {
  expect(getIntervalMs(LEARNED_CARD, 'good', TEST_START_MS + 2 * DAY_MS)).toBeGreaterThan(5 * DAY_MS);
});

test('counts a lapse when a learned card is forgotten', () => {
  const { schedule } = scheduleCard(LEARNED_CARD, 'again', TEST_START_MS + 2 * DAY_MS);

  expect(schedule).toMatchObject({ lapseCount: 1, reviewCount: 2, scheduledDays: 0 });
});

test('rates a card on a clock that is days behind its last review', () => {
  const { lastReviewedAt } = scheduleCard(LEARNED_CARD, 'good', TEST_START_MS - 3 * DAY_MS);

  expect(lastReviewedAt).toBe(LEARNED_CARD.lastReviewedAt);
});

test.each(CARD_RATINGS)('a card rated %s matches the API schema', (rating) => {
  const card = { ...LEARNED_CARD, ...scheduleCard(LEARNED_CARD, rating, TEST_START_MS + 400 * DAY_MS) };

  expect(zCard.parse(card)).toEqual(card);
});

test.each([
  ['2027-01-09', [NEW_CARD]],
  ['2027-01-10', [NEW_CARD, LEARNED_CARD]],
])('lists the cards that are due on %s', (today, expectedCards) => {
  expect(filterDueCards([NEW_CARD, LEARNED_CARD], today)).toEqual(expectedCards);
});
