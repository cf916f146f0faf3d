import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../support/press-button';
import { buildRecord } from '../../support/record-builders';
import { renderApp } from '../../support/render-app';

const DECK = buildRecord('decks');
const CARDS = ['Osmosis', 'Diffusion'].map((front) => buildRecord('cards', { deckId: DECK.id, front }));
const RECORDS = { decks: [DECK], cards: CARDS };

async function rateShownCard(ratingLabel: string) {
  await pressButton('Show answer');
  fireEvent.press(await screen.findByText(ratingLabel));
}

test('brings a forgotten card back before the review ends', async () => {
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
