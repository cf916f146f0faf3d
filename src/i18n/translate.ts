import { I18n } from 'i18n-js';

import type { Language } from '@/lib/records';

import { en } from './en';
import type { StringPath } from './string-types';
import { tr } from './tr';

export type StringKey = StringPath<typeof en>;

/** `count` selects the plural form. Every numeric parameter is formatted for the language. */
export type Translate = (key: StringKey, parameters?: Record<string, string | number>) => string;

export function createTranslate(language: Language, formatNumber: (value: number) => string): Translate {
  const i18n = new I18n({ en, tr }, { locale: language });
  const { interpolate } = i18n;
  i18n.interpolate = (instance, message, parameters) => {
    const entries = Object.entries<unknown>(parameters).map(
      ([name, value]) => [name, typeof value === 'number' ? formatNumber(value) : value] as const,
    );
    return interpolate(instance, message, Object.fromEntries(entries));
  };
  return (key, parameters) => i18n.t(key, parameters);
}
