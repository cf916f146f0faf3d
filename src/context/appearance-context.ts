import { createContext } from 'react';

import { getTranslator, type Translator } from '@/i18n/translator';
import { THEMES, type Theme } from '@/theme/themes';

export const ThemeContext = createContext<Theme>(THEMES.playful);

export const TranslatorContext = createContext<Translator>(getTranslator('en', 'en-US', null));
