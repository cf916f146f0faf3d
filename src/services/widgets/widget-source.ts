import type { Translate } from '@/i18n/translate';
import { getAppearance, getCurrentTranslator } from '@/services/account/appearance';
import type { Services } from '@/services/create-services';
import type { AccountState } from '@/services/storage/account-state';
import { THEMES, type Theme } from '@/theme/themes';

/** The inputs of the widget snapshot and of the Lock Screen timer. */
export type WidgetSource = { state: AccountState; theme: Theme; t: Translate; nowMs: number };

export function getWidgetSource(services: Services): WidgetSource {
  return {
    state: services.store.getState(),
    theme: THEMES[getAppearance(services).theme],
    t: getCurrentTranslator(services).t,
    nowMs: services.adapters.clock.getNowMs(),
  };
}
