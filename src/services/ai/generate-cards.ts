import { cardOutputSchema, removeDuplicateCards } from '@/lib/ai/model-output';
import { splitNotes } from '@/lib/ai/note-chunks';
import { createCardsPrompt } from '@/lib/ai/prompts';
import type { CardText } from '@/lib/decks/card-schedule';
import type { Services } from '@/services/create-services';

import { generateList, type GeneratedList, type GenerationOptions } from './run-generation';

export const CARD_COUNT_OPTIONS = [5, 10, 15, 20];

/** Returns 1 to `maxCardCount` distinct cards, or rejects. It stores nothing. */
export async function generateCards(
  services: Services,
  notes: string,
  maxCardCount: number,
  options: GenerationOptions,
): Promise<GeneratedList<CardText>> {
  const request = {
    chunks: splitNotes(notes, maxCardCount),
    itemSchema: cardOutputSchema,
    createPrompt: createCardsPrompt,
  };
  const { items, isPartial } = await generateList(services, request, options);
  if (items.length === 0) throw new Error('model output holds 0 valid cards');
  return { items: removeDuplicateCards(items).slice(0, maxCardCount), isPartial };
}
