import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { KeepAwake } from '@/components/timer/KeepAwake';
import { selectDeckCards } from '@/services/decks/deck-selectors';
import { selectUnsyncedRows } from '@/services/sync/upload-queue';

import { skipDoubleTapTimeout } from '../../support/double-tap';
import { FAKE_CARDS } from '../../support/fake-model';
import { pressButton } from '../../support/press-button';
import { buildRecord, TEST_SUBJECT } from '../../support/record-builders';
import { renderApp } from '../../support/render-app';

const NOTES = 'Osmosis moves water.';

async function renderWithNotes(notes = NOTES, url = '/student/ai/flashcards', records = {}) {
  const app = await renderApp('/student/ai', { records, api: {} });
  await act(async () => router.navigate(url));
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

test('preselects the existing deck of the chosen topic', async () => {
  const topic = buildRecord('topics');
  const deck = buildRecord('decks', { topicId: topic.id });
  const records = { subjects: [TEST_SUBJECT], topics: [topic], decks: [deck] };
  const { services } = await renderWithNotes(NOTES, '/student/ai/flashcards', records);
  fireEvent.press(screen.getByText('Choose a subject'));
  fireEvent.press(await screen.findByText(TEST_SUBJECT.name));
  fireEvent.press(await screen.findByText(topic.name));

  await pressButton('Generate cards');
  await pressButton('Save 3 cards');
  await pressButton('Save');

  expect(selectDeckCards(services.store.getState(), deck.id)).toMatchObject(FAKE_CARDS);
});

test('skips a generated card that the deck already has', async () => {
  const deck = buildRecord('decks');
  const records = { decks: [deck], cards: [buildRecord('cards', { ...FAKE_CARDS[0], deckId: deck.id })] };
  const { services } = await renderWithNotes(NOTES, `/student/ai/flashcards?deckId=${deck.id}`, records);

  await pressButton('Generate cards');
  await pressButton('Save 3 cards');
  await pressButton('Save');

  expect(selectDeckCards(services.store.getState(), deck.id)).toMatchObject(FAKE_CARDS);
  expect(screen.getByText('2 cards saved · 1 card was already in the deck')).toBeOnTheScreen();
});

test('sends no request between the tap on Generate and the result', async () => {
  const { services } = await renderWithNotes();
  const initialRequestCount = services.apiRequests.length;

  await pressButton('Generate cards');
  await screen.findByText('3 cards are ready');

  expect(services.apiRequests).toHaveLength(initialRequestCount);
});

test('goes back from unsaved cards to the notes', async () => {
  await renderWithNotes();
  await pressButton('Generate cards');
  await screen.findByText('3 cards are ready');

  await pressButton('Back');
  await pressButton('Discard cards');

  expect(screen.getByLabelText('Your notes')).toHaveDisplayValue(NOTES);
});

test('keeps the screen on during a generation', async () => {
  const { generate } = await renderWithNotes();
  generate.mockReturnValue(new Promise(jest.fn()));

  await pressButton('Generate cards');
  await screen.findByText('Writing your cards…');

  expect(screen.UNSAFE_queryAllByType(KeepAwake).length).toBe(1);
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
  await screen.findByText('Writing your cards…');
  await skipDoubleTapTimeout();
  await pressButton('Cancel');

  expect(await screen.findByLabelText('Your notes')).toHaveDisplayValue(NOTES);
  expect(screen.queryAllByText('Couldn’t create, try again')).toHaveLength(0);
});

test('does not cancel on a double tap of Generate', async () => {
  const { generate, advanceTime } = await renderWithNotes();
  generate.mockReturnValue(new Promise(jest.fn()));

  await pressButton('Generate cards');
  await pressButton('Cancel');
  await advanceTime(0);

  expect(screen.getByText('Writing your cards…')).toBeOnTheScreen();
});

test('opens the network gate once leaving a generation is confirmed', async () => {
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
