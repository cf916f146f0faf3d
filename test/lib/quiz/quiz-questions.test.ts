import { assembleQuiz, convertCardsToNotes } from '@/lib/quiz/quiz-questions';

function createDescendingRandom() {
  let value = 1;
  return () => (value /= 2);
}

test('moves answerIndex along with the correct option', () => {
  const output = { question: '2 + 2?', options: ['4', '3', '5', '22'], answerIndex: 0 };

  expect(assembleQuiz([output], 5, createDescendingRandom())).toEqual([
    { question: '2 + 2?', options: ['22', '5', '3', '4'], answerIndex: 3 },
  ]);
});

test('samples a large deck into whole lines within the limit of notes', () => {
  const cards = Array.from({ length: 50 }, () => ({ front: 'f'.repeat(200), back: 'b'.repeat(400) }));

  const lines = convertCardsToNotes(cards, createDescendingRandom()).split('\n');

  expect(lines.map((line) => line.length)).toEqual([603, 603, 603, 603, 603, 603]);
});
