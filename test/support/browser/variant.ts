import type { Language, ThemeName } from '@/lib/records';

/** The appearance under which a Playwright project runs. */
export type Variant = {
  theme: ThemeName;
  language: Language;
  /** Asks a scenario for names of maximum length. */
  hasLongNames: boolean;
};

export const DEVICE_LOCALES: Record<Language, string> = { en: 'en-GB', tr: 'tr-TR' };

/** Each is as long as its field allows. */
export const LONGEST_NAMES = {
  person: 'Abdurrahman Muhammed Küçükkaragözoğlugil',
  subject: 'Türkiye Cumhuriyeti İnkılap Tarihi Dersi',
  topic: 'İkinci Dereceden Denklem ve Eşitsizlik Sistemlerinin Grafiği',
};
