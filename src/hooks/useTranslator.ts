import { use } from 'react';

import { TranslatorContext } from '@/context/appearance-context';
import type { Translator } from '@/i18n/translator';

export function useTranslator(): Translator {
  return use(TranslatorContext);
}
