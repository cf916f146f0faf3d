import { fireEvent, screen } from '@testing-library/react-native';

import { zQuizAttempt } from '@/services/api/generated/zod.gen';
import { selectQuizAttempts } from '@/services/quiz/attempt-selectors';

import { skipDoubleTapTimeout } from '../../support/double-tap';
import { pressButton } from '../../support/press-button';
import { buildRecord } from '../../support/record-builders';
import { renderApp } from '../../support/render-app';

async function startQuiz() {
  const app = await renderApp('/student/ai');
  await pressButton(/Test yourself/);
  fireEvent.changeText(await screen.findByLabelText('Your notes'), 'Osmosis moves water.');
  await pressButton('Generate quiz');
  return app;
}

async function chooseOption(optionText: string) {
  const option = await screen.findByText(optionText);
  await skipDoubleTapTimeout();
  fireEvent.press(option);
}

async function answerQuestion(optionText: string, buttonName = 'Next question') {
  await chooseOption(optionText);
  await pressButton(buttonName);
}

async function finishQuizWithOneMistake() {
  await answerQuestion('First distractor');
  await answerQuestion('Right option');
  await answerQuestion('Right option');
  await answerQuestion('Right option');
  await answerQuestion('Right option', 'See result');
}

test('saves the score and lists the mistake', async () => {
  const { services } = await startQuiz();

  await finishQuizWithOneMistake();

  expect(await screen.findByText('4 of 5 correct')).toBeOnTheScreen();
  expect(screen.getByText('First distractor')).toBeOnTheScreen();
  expect(zQuizAttempt.array().parse(selectQuizAttempts(services.store.getState()))).toMatchObject([
    { score: 4, deckId: null },
  ]);
});

test('leaves a saved result without a confirmation', async () => {
  const { getPathname } = await startQuiz();
  await finishQuizWithOneMistake();

  await pressButton('Back');

  expect(getPathname()).toBe('/student/ai');
});

test('keeps the notes when an unfinished quiz is closed', async () => {
  await startQuiz();

  await pressButton('Close');
  await pressButton('Leave quiz');

  expect(screen.getByLabelText('Your notes')).toHaveDisplayValue('Osmosis moves water.');
});

test('does not change an answer after its feedback', async () => {
  await startQuiz();

  await chooseOption('First distractor');
  await chooseOption('Right option');

  expect(screen.getByText(/^Not quite/)).toBeOnTheScreen();
});

test('does not answer the next question on a double tap of Next question', async () => {
  await startQuiz();

  await answerQuestion('Right option');
  fireEvent.press(screen.getByText('First distractor'));

  expect(screen.queryAllByText(/^Not quite/).length).toBe(0);
});

test('refuses a deck with fewer than five cards', async () => {
  const deck = buildRecord('decks');
  await renderApp(`/student/ai/quiz?deckId=${deck.id}`, { records: { decks: [deck] } });

  await pressButton('Generate quiz');

  expect(await screen.findByText('Choose a deck with at least 5 cards.')).toBeOnTheScreen();
});
