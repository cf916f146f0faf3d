import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { selectDeckCards } from '@/services/decks/deck-selectors';
import { selectUnsyncedRows } from '@/services/sync/upload-queue';

import { FAKE_CARDS } from '../../support/fake-model';
import { pressButton } from '../../support/press-button';
import { buildRecord } from '../../support/record-builders';
import { renderApp } from '../../support/render-app';

const NOTES = 'Osmosis moves water.';

async function renderWithNotes(notes = NOTES, url = '/student/ai/flashcards', records = {}) {
  const app = await renderApp(url, { records, api: {} });
  fireEvent.changeText(await screen.findByLabelText('Your notes'), notes);
  await app.advanceTime(0);
  return { ...app, generate: jest.spyOn(app.services.adapters.model, 'generate') };
}

test('saves the cards that remain to the deck that opened the screen', async () => {
  const deck = buildRecord('decks');
  const { services, getPathname } = await renderWithNotes(NOTES, `/student/ai/flashcards?deckId=${deck.id}`, {
    decks: [deck],
  });

  await pressButton('Generate cards');
  await pressButton('Remove card 1');
  await pressButton('Save 2 cards');
  await pressButton('Save');

  expect(selectDeckCards(services.store.getState(), deck.id)).toMatchObject(FAKE_CARDS.slice(1));
  expect(getPathname()).toBe(`/student/decks/${deck.id}`);
});

test('keeps the notes and saves nothing after unusable output', async () => {
  const { services, generate } = await renderWithNotes();
  generate.mockResolvedValue('{"items":[{"fr');

  await pressButton('Generate cards');

  expect(await screen.findByText('Couldn’t create, try again')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your notes')).toHaveDisplayValue(NOTES);
  expect(selectUnsyncedRows(services.store.getState())).toEqual([]);
});

test('refuses notes over the limit without calling the model', async () => {
  const { generate } = await renderWithNotes('a'.repeat(4001));

  await pressButton('Generate cards');

  expect(await screen.findByText('Use at most 4,000 characters. You have 4,001.')).toBeOnTheScreen();
  expect(generate).not.toHaveBeenCalled();
});

test('cancelling returns to the notes without an error', async () => {
  const { generate } = await renderWithNotes();
  generate.mockReturnValue(new Promise(jest.fn()));

  await pressButton('Generate cards');
  await pressButton('Cancel');

  expect(await screen.findByLabelText('Your notes')).toHaveDisplayValue(NOTES);
  expect(screen.queryAllByText('Couldn’t create, try again')).toHaveLength(0);
});

test('leaving during a generation asks first and then reopens the network', async () => {
  const { services, generate } = await renderWithNotes();
  generate.mockReturnValue(new Promise(jest.fn()));
  await pressButton('Generate cards');
  const onOpen = jest.fn();
  void services.networkGate.waitUntilOpen().then(onOpen);

  await pressButton('Back');
  expect(onOpen).not.toHaveBeenCalled();
  await pressButton('Discard');

  expect(onOpen).toHaveBeenCalled();
});

test('keeps the notes and removes the button when the model is switched off', async () => {
  const { services } = await renderWithNotes();
  jest.spyOn(services.adapters.model, 'isAvailable').mockReturnValue(false);

  await act(async () => focusManager.onFocus());

  expect(screen.getByLabelText('Your notes')).toHaveDisplayValue(NOTES);
  expect(screen.queryAllByRole('button', { name: 'Generate cards' })).toHaveLength(0);
});
