import { getTranslator, type Translator } from '@/i18n/translator';
import type { Language, ThemeName } from '@/lib/records';
import type { Services } from '@/services/create-services';
import { selectProfile } from '@/services/storage/record-selectors';

import { updateProfile } from './profile-actions';

type Appearance = { language: Language; theme: ThemeName };

/** Returns the profile's language and theme, or the device's while there is no profile. */
export function getAppearance({ store, device }: Services): Appearance {
  return selectProfile(store.getState()) ?? device.settings.getState();
}

export function setAppearance(services: Services, changes: Partial<Appearance>): void {
  if (selectProfile(services.store.getState())) updateProfile(services, changes);
  else services.device.updateSettings(changes);
}

/** Calls `listener` whenever the appearance may have changed. Returns an unsubscribe function. */
export function subscribeToAppearance({ store, device }: Services, listener: () => void): () => void {
  const unsubscribeFunctions = [store.subscribe(listener), device.settings.subscribe(listener)];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}

export function getCurrentTranslator(services: Services): Translator {
  const { locale } = services.adapters;
  return getTranslator(getAppearance(services).language, locale.getLanguageTag(), locale.uses24HourClock());
}
