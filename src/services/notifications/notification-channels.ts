import type { Language } from '@/lib/records';
import { getCurrentTranslator, getAppearance, subscribeToAppearance } from '@/services/account/appearance';
import type { Services } from '@/services/create-services';

/** Creates the Android channels and keeps their names in the app's language. Returns a function that stops it. */
export function startChannelNaming(services: Services): () => void {
  let channelLanguage: Language | undefined;

  function updateChannelNames(): void {
    if (getAppearance(services).language === channelLanguage) return;
    const { t, language } = getCurrentTranslator(services);
    channelLanguage = language;
    services.adapters.notifier
      .setChannelNames({
        timer: t('timer.channels.timer'),
        reminders: t('timer.channels.reminders'),
        coaching: t('timer.channels.coaching'),
      })
      .catch((error: unknown) => console.warn(`Naming the notification channels in ${language} failed`, error));
  }

  updateChannelNames();
  return subscribeToAppearance(services, updateChannelNames);
}
