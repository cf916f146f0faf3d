import { act, fireEvent, screen } from '@testing-library/react-native';

import { selectDeckCards } from '@/services/decks/deck-selectors';

import { skipDoubleTapTimeout } from '../../support/double-tap';
import { pressButton } from '../../support/press-button';
import { buildRecord } from '../../support/record-builders';
import { renderApp } from '../../support/render-app';

const DECK = buildRecord('decks');
const CARDS = ['Osmosis', 'Diffusion'].map((front) => buildRecord('cards', { deckId: DECK.id, front }));
const RECORDS = { decks: [DECK], cards: CARDS };

async function rateShownCard(ratingLabel: string) {
  await skipDoubleTapTimeout();
  await pressButton('Show answer');
  await skipDoubleTapTimeout();
  fireEvent.press(await screen.findByText(ratingLabel));
}

test('requeues a card rated Again in the same review', async () => {
  await renderApp('/student/decks/review', { records: RECORDS });

  await rateShownCard('Again');
  await rateShownCard('Good');
  expect(screen.getByText('Osmosis')).toBeOnTheScreen();
  await rateShownCard('Good');

  expect(await screen.findByLabelText('Knew first time: 50%')).toBeOnTheScreen();
});

test('skips a card that is deleted while it is shown', async () => {
  const { services } = await renderApp('/student/decks/review', { records: RECORDS });
  await screen.findByText('Osmosis');

  await act(async () => services.records.deleteRecords('cards', [CARDS[0].id]));

  expect(screen.getByText('Diffusion')).toBeOnTheScreen();
});

test('does not rate the card on a double tap of Show answer', async () => {
  const { services } = await renderApp('/student/decks/review', { records: RECORDS });
  await skipDoubleTapTimeout();

  await pressButton('Show answer');
  fireEvent.press(screen.getByText('Good'));

  expect(selectDeckCards(services.store.getState(), DECK.id)).toEqual(CARDS);
});

test('restores the schedule when a rating is undone', async () => {
  const { services } = await renderApp('/student/decks/review', { records: RECORDS });
  await rateShownCard('Easy');

  await pressButton('Undo last rating');

  expect(selectDeckCards(services.store.getState(), DECK.id)[0]).toMatchObject({
    schedule: null,
    lastReviewedAt: null,
  });
});

test('shows the last card again when its rating is undone on the finish screen', async () => {
  await renderApp('/student/decks/review', { records: RECORDS });
  await rateShownCard('Good');
  await rateShownCard('Good');

  await pressButton('Undo last rating');

  expect(screen.getByText('Diffusion')).toBeOnTheScreen();
  expect(screen.getByLabelText('2 of 2')).toBeOnTheScreen();
});
