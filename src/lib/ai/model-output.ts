import { z } from 'zod';

import { getCardKey } from '@/lib/decks/card-duplicates';
import type { CardText } from '@/lib/decks/card-schedule';
import { zCard, zQuizItem } from '@/services/api/generated/zod.gen';

const MAX_AI_NOTE_LENGTH = 1000;

/** The server stores neither NUL nor a lone surrogate. */
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

function createOutputTextSchema(field: z.ZodString): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .refine((text) => !UNSTORABLE_CHARACTER.test(text))
    .pipe(field);
}

// Apple's parser names each object type by its `title`, so every object needs a distinct one.
export const cardOutputSchema = z
  .object({
    front: createOutputTextSchema(zCard.shape.front).describe('A short question'),
    back: createOutputTextSchema(zCard.shape.back).describe('The answer to the question'),
  })
  .meta({ title: 'Flashcard' });

const optionFields = zQuizItem.shape.options.def.items;

export const questionOutputSchema = z
  .object({
    question: createOutputTextSchema(zQuizItem.shape.question),
    // An array, since the parser has no tuples. Options compare exactly: "AA" and "Aa" are different genotypes.
    options: z
      .array(createOutputTextSchema(optionFields[0]))
      .length(optionFields.length)
      .refine((options) => new Set(options).size === options.length),
    answerIndex: zQuizItem.shape.answerIndex.describe('The zero-based index of the correct option'),
  })
  .meta({ title: 'Question' });

export type QuestionOutput = z.infer<typeof questionOutputSchema>;

export const aiNoteOutputSchema = z
  .object({ text: createOutputTextSchema(z.string().min(1).max(MAX_AI_NOTE_LENGTH)) })
  .meta({ title: 'Note' });

/** Returns the JSON Schema of `{ items }` with 1 to `maxItemCount` items. */
export function createListJsonSchema(itemSchema: z.ZodType, maxItemCount: number): z.core.JSONSchema.BaseSchema {
  const listSchema = z.object({ items: z.array(itemSchema).min(1).max(maxItemCount) });
  return z.toJSONSchema(listSchema.meta({ title: `${itemSchema.meta()?.title}List` }));
}

/** Returns null if `output` is not JSON that matches `schema`. The syntax error is dropped because it quotes the notes. */
export function parseOutput<Value>(output: string, schema: z.ZodType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(output));
  } catch {
    return null;
  }
}

/** Returns the items of `output` that match `itemSchema`, and drops the others. */
export function parseListOutput<Item>(output: string, itemSchema: z.ZodType<Item>): Item[] {
  const items = parseOutput(output, z.object({ items: z.array(z.unknown()) }))?.items ?? [];
  return items
    .map((item) => itemSchema.safeParse(item))
    .filter((result) => result.success)
    .map(({ data }) => data);
}

/** Keeps the first item of each key. */
export function removeDuplicates<Item>(items: readonly Item[], getKey: (item: Item) => string): Item[] {
  const keys = items.map(getKey);
  return items.filter((item, index) => keys.indexOf(getKey(item)) === index);
}

/** Fronts that differ only in case or accents, such as "CO" and "Co", are duplicates only if their backs match too. */
export function removeDuplicateCards(cards: readonly CardText[]): CardText[] {
  return removeDuplicates(
    removeDuplicates(cards, ({ front }) => front),
    getCardKey,
  );
}
