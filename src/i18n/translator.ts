import type { Language } from '@/lib/records';

import { createDateFormatters, type DateFormatters } from './date-formatters';
import { createTranslate, type Translate } from './translate';

/** Words and numbers follow the app's language; dates and times follow the device locale. */
export type Translator = DateFormatters & {
  language: Language;
  t: Translate;
  /** Shows at most two decimals. */
  formatNumber: (value: number) => string;
  /** Shows a dash for null. */
  formatPercent: (value: number | null) => string;
  formatDuration: (totalMinutes: number) => string;
};

function createTranslator(language: Language, deviceLocale: string, uses24HourClock: boolean | null): Translator {
  const numberFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 2 });
  const formatNumber = (value: number): string => numberFormat.format(value);
  const t = createTranslate(language, formatNumber);

  return {
    ...createDateFormatters(t, deviceLocale, uses24HourClock),
    language,
    t,
    formatNumber,
    formatPercent: (value) => (value === null ? '—' : t('common.units.percent', { value })),
    formatDuration(totalMinutes) {
      const minutesText = t('common.units.minutes', { count: totalMinutes % 60 });
      if (totalMinutes < 60) return minutesText;
      const hoursText = t('common.units.hours', { count: Math.floor(totalMinutes / 60) });
      return totalMinutes % 60 === 0 ? hoursText : `${hoursText} ${minutesText}`;
    },
  };
}

const translators = new Map<string, Translator>();

/** Cached, because creating `Intl` formatters is slow on Hermes. */
export function getTranslator(language: Language, deviceLocale: string, uses24HourClock: boolean | null): Translator {
  const cacheKey = [language, deviceLocale, uses24HourClock].join();
  const translator = translators.get(cacheKey) ?? createTranslator(language, deviceLocale, uses24HourClock);
  translators.set(cacheKey, translator);
  return translator;
}
