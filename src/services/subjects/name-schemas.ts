import type { z } from 'zod';

import type { Translate } from '@/i18n/translate';
import { foldText } from '@/lib/text-search';
import { zSubject, zTopic } from '@/services/api/generated/zod.gen';
import { createTextSchema } from '@/services/forms/field-schemas';

type NamedItem = { name: string };

function createUniqueNameSchema(
  nameSchema: z.ZodString,
  otherItems: readonly NamedItem[],
  formatError: (existingName: string) => string,
): z.ZodString {
  return nameSchema.superRefine((name, context) => {
    const duplicate = otherItems.find((item) => foldText(item.name) === foldText(name));
    if (duplicate) context.addIssue({ code: 'custom', message: formatError(duplicate.name) });
  });
}

export function createSubjectNameSchema(t: Translate, otherSubjects: readonly NamedItem[]): z.ZodString {
  return createUniqueNameSchema(createTextSchema(t, zSubject.shape.name), otherSubjects, (name) =>
    t('subjects.form.duplicate', { name }),
  );
}

export function createTopicNameSchema(t: Translate, otherTopics: readonly NamedItem[]): z.ZodString {
  return createUniqueNameSchema(createTextSchema(t, zTopic.shape.name), otherTopics, (name) =>
    t('subjects.topic.duplicate', { name }),
  );
}
