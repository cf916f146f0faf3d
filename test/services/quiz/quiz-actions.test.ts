import { generateQuizQuestions } from '@/services/quiz/quiz-actions';

import { FAKE_QUESTIONS } from '../../support/fake-model';
import { buildRecord } from '../../support/record-builders';
import { createTestServices } from '../../support/test-services';

const REQUEST = { deckId: null, notes: 'Osmosis moves water.', questionCount: 6 };
const OPTIONS = { signal: new AbortController().signal };
const EXTRA_QUESTION = { question: 'Extra question?', options: ['a', 'b', 'c', 'd'], answerIndex: 0 };

async function generateFromItems(items) {
  const services = await createTestServices();
  jest.spyOn(services.adapters.model, 'generate').mockResolvedValue(JSON.stringify({ items }));
  return generateQuizQuestions(services, REQUEST, OPTIONS);
}

describe.each([
  ['three options', { ...EXTRA_QUESTION, options: ['a', 'b', 'c'] }],
  ['five options', { ...EXTRA_QUESTION, options: ['a', 'b', 'c', 'd', 'e'] }],
  ['a repeated option', { ...EXTRA_QUESTION, options: ['a', 'b', 'c', 'a '] }],
  ['an answerIndex of 4', { ...EXTRA_QUESTION, answerIndex: 4 }],
  ['an answerIndex of -1', { ...EXTRA_QUESTION, answerIndex: -1 }],
  ['the text of another question', FAKE_QUESTIONS[0]],
])('a question with %s', (_name, invalidQuestion) => {
  test('is dropped when five valid questions remain', async () => {
    expect(await generateFromItems([...FAKE_QUESTIONS, invalidQuestion])).toHaveLength(5);
  });

  test('fails the quiz when four valid questions remain', async () => {
    await expect(generateFromItems([...FAKE_QUESTIONS.slice(0, 4), invalidQuestion])).rejects.toThrow(
      '4 valid questions',
    );
  });
});

test('returns no more questions than were requested', async () => {
  const items = [...FAKE_QUESTIONS, EXTRA_QUESTION, { ...EXTRA_QUESTION, question: 'Spare question?' }];

  expect(await generateFromItems(items)).toHaveLength(6);
});

test('builds the input of a deck’s quiz from its cards', async () => {
  const deck = buildRecord('decks');
  const services = await createTestServices({
    records: { decks: [deck], cards: [buildRecord('cards', { deckId: deck.id })] },
  });
  const generate = jest.spyOn(services.adapters.model, 'generate');

  await generateQuizQuestions(services, { ...REQUEST, deckId: deck.id }, OPTIONS);

  expect(generate.mock.calls[0][0].input).toBe('Mitochondrion — Makes ATP');
});
