import { act, fireEvent, screen } from '@testing-library/react-native';

import { selectDeckCards, selectDecks } from '@/services/decks/deck-selectors';

import { pressButton } from '../../support/press-button';
import { buildRecord } from '../../support/record-builders';
import { renderApp } from '../../support/render-app';

const DECK = buildRecord('decks');

function renderDeck(cards = []) {
  return renderApp(`/student/decks/${DECK.id}`, { records: { decks: [DECK], cards } });
}

async function typeCard(front: string, back: string) {
  fireEvent.changeText(await screen.findByLabelText('Front (question)'), front);
  fireEvent.changeText(screen.getByLabelText('Back (answer)'), back);
}

test('adds a typed card and resets the form', async () => {
  const { services } = await renderDeck();
  await pressButton('Add card');

  await typeCard(' Osmosis ', 'Moves water');
  await pressButton('Save and add another');

  expect(selectDeckCards(services.store.getState(), DECK.id)).toMatchObject([
    { front: 'Osmosis', back: 'Moves water' },
  ]);
  expect(screen.getByLabelText('Front (question)')).toHaveDisplayValue('');
});

test('stores consecutive cards under different ids', async () => {
  const { services } = await renderDeck();
  await pressButton('Add card');
  await typeCard('Osmosis', 'Moves water');
  await pressButton('Save and add another');

  await typeCard('Diffusion', 'Moves gases');
  await pressButton('Save');

  expect(selectDeckCards(services.store.getState(), DECK.id)).toMatchObject([
    { front: 'Osmosis' },
    { front: 'Diffusion' },
  ]);
});

test('keeps the edit of a card that is deleted while its form is open', async () => {
  const card = buildRecord('cards', { deckId: DECK.id });
  const { services } = await renderDeck([card]);
  fireEvent.press(await screen.findByText(card.front));
  await typeCard('Osmosis', 'Moves water');
  await act(async () => services.records.deleteRecords('cards', [card.id]));

  await pressButton('Save');

  expect(selectDeckCards(services.store.getState(), DECK.id)).toMatchObject([{ id: card.id, front: 'Osmosis' }]);
});

test('renames the deck', async () => {
  const { services } = await renderDeck();
  await pressButton('More options');
  await pressButton('Rename or change topic');

  fireEvent.changeText(await screen.findByLabelText('Deck name'), 'Organelles');
  await pressButton('Save');

  expect(selectDecks(services.store.getState())).toMatchObject([{ id: DECK.id, title: 'Organelles' }]);
});

test('deletes the deck after confirmation', async () => {
  const { services } = await renderDeck([buildRecord('cards', { deckId: DECK.id })]);

  await pressButton('More options');
  await pressButton('Delete deck');
  await pressButton('Delete');

  expect(selectDecks(services.store.getState())).toEqual([]);
});
