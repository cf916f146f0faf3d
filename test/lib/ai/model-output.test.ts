import { z } from 'zod';

import {
  cardOutputSchema,
  createListJsonSchema,
  aiNoteOutputSchema,
  parseListOutput,
  questionOutputSchema,
  removeDuplicateCards,
} from '@/lib/ai/model-output';

test('describes questions with the keywords that Apple’s parser reads', () => {
  expect(createListJsonSchema(questionOutputSchema, 6)).toMatchObject({
    type: 'object',
    title: 'QuestionList',
    required: ['items'],
    properties: {
      items: {
        type: 'array',
        minItems: 1,
        maxItems: 6,
        items: {
          type: 'object',
          title: 'Question',
          required: ['question', 'options', 'answerIndex'],
          properties: {
            question: { type: 'string' },
            options: { type: 'array', minItems: 4, maxItems: 4, items: { type: 'string' } },
            answerIndex: { type: 'integer', maximum: 3 },
          },
        },
      },
    },
  });
});

test.each([
  ['cards', createListJsonSchema(cardOutputSchema, 7)],
  ['questions', createListJsonSchema(questionOutputSchema, 7)],
  ['a note', z.toJSONSchema(aiNoteOutputSchema)],
])('the schema of %s has no keyword that Apple’s parser refuses', (_name, jsonSchema) => {
  expect(JSON.stringify(jsonSchema)).not.toMatch(/"(\$ref|allOf|oneOf|prefixItems|multipleOf|null)"/);
});

test('keeps options that differ only in case', () => {
  const items = [{ question: 'Which genotype is heterozygous?', options: ['Aa', 'AA', 'aa', 'None'], answerIndex: 0 }];

  expect(parseListOutput(JSON.stringify({ items }), questionOutputSchema)).toEqual(items);
});

test('keeps cards whose fronts differ in case and whose backs differ', () => {
  const cards = [
    { front: 'CO', back: 'Carbon monoxide' },
    { front: 'Co', back: 'Cobalt' },
  ];

  expect(removeDuplicateCards(cards)).toEqual(cards);
});

test('trims a card and keeps its emoji', () => {
  const output = JSON.stringify({ items: [{ front: ' DNA 🧬 ', back: 'Genes\n' }] });

  expect(parseListOutput(output, cardOutputSchema)).toEqual([{ front: 'DNA 🧬', back: 'Genes' }]);
});
