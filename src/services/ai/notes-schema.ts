import type { z } from 'zod';

import type { Translate } from '@/i18n/translate';
import { MAX_NOTES_LENGTH } from '@/lib/ai/note-chunks';
import { createTextSchema } from '@/services/forms/field-schemas';

export function createNotesSchema(t: Translate): z.ZodString {
  return createTextSchema(t, { minLength: 1, maxLength: MAX_NOTES_LENGTH });
}
