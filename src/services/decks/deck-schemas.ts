import { z } from 'zod';

import type { Translate } from '@/i18n/translate';
import type { CardText } from '@/lib/decks/card-schedule';
import type { FieldsOf, StudyTarget } from '@/lib/records';
import { zCard, zDeck } from '@/services/api/generated/zod.gen';
import { createTargetSchema, createTextSchema } from '@/services/forms/field-schemas';

export type DeckInput = { title: string; target: StudyTarget | null };

/** A deck stores only a topic, so a subject without one is refused instead of being dropped. */
export function createDeckSchema(t: Translate): z.ZodType<FieldsOf<'decks'>, DeckInput> {
  return z
    .object({
      title: createTextSchema(t, zDeck.shape.title),
      target: createTargetSchema(t)
        .nullable()
        .refine((target) => target?.topicId !== null, t('decks.form.topicRequired')),
    })
    .transform(({ title, target }) => ({ title, topicId: target?.topicId ?? null }));
}

export function createCardSchema(t: Translate): z.ZodType<CardText, CardText> {
  return z.object({ front: createTextSchema(t, zCard.shape.front), back: createTextSchema(t, zCard.shape.back) });
}
