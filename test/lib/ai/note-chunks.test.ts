import fc from 'fast-check';

import { splitNotes } from '@/lib/ai/note-chunks';

const SENTENCE = 'The mitochondrion makes most of the ATP of a cell. ';

test('sends short notes in one call', () => {
  expect(splitNotes('Osmosis moves water.', 5)).toEqual([{ text: 'Osmosis moves water.', itemCount: 5 }]);
});

test('asks for 20 cards from 4,000 characters in three calls', () => {
  const chunks = splitNotes(''.padEnd(4000, SENTENCE), 20);

  expect(chunks.map(({ itemCount }) => itemCount)).toEqual([7, 7, 6]);
});

test('splits at the end of a sentence', () => {
  const chunks = splitNotes(SENTENCE.repeat(77).trim(), 20);

  expect(chunks.map(({ text }) => text.slice(-5))).toEqual(['cell.', 'cell.', 'cell.']);
});

test('does not split the line of a card of maximum length', () => {
  const line = `${'front? '.repeat(29).slice(0, 200)} — ${'back. '.repeat(67).slice(0, 400)}`;
  const lines = Array.from({ length: 5 }, () => line);

  const chunks = splitNotes(lines.join('\n'), 7);

  expect(chunks.flatMap(({ text }) => text.split('\n'))).toEqual(lines);
});

test('does not split a surrogate pair in text without spaces', () => {
  const chunks = splitNotes('😀'.repeat(1001), 5);

  expect(chunks.map(({ text }) => text.length)).toEqual([1000, 1002]);
});

test('keeps every character, in chunks of at most 1,600', () => {
  const notesArbitrary = fc.string({
    unit: fc.constantFrom(...'abcçğıİ. \n'),
    minLength: 1,
    maxLength: 4000,
    size: 'max',
  });

  fc.assert(
    fc.property(notesArbitrary, fc.integer({ min: 5, max: 20 }), (notes, itemCount) => {
      const texts = splitNotes(notes, itemCount).map(({ text }) => text);

      expect(texts.join('').replace(/\s/g, '')).toBe(notes.replace(/\s/g, ''));
      expect(texts.filter((text) => text.length > 1600)).toEqual([]);
    }),
    { seed: 1 },
  );
});
