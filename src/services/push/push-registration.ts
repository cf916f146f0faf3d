import { QueryObserver } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';

import { registerDeviceToken } from '@/services/api/generated/sdk.gen';
import type { Services } from '@/services/create-services';
import { subscribeToNotificationPermission } from '@/services/notifications/notification-permission';

/** Returns whether a token was registered. Rejects while offline, and in a build without push credentials. */
async function registerPushToken({ adapters: { notifier }, client }: Services): Promise<boolean> {
  if ((await notifier.getPermission()) !== 'granted') return false;
  await registerDeviceToken({ client, body: await notifier.getPushToken() });
  return true;
}

/**
 * Registers the device's push token once notifications are allowed. On foreground and on reconnect it repeats
 * a registration that failed or is a day old, since the system can replace the token. Returns a function that stops it.
 */
export function startPushRegistration(services: Services): () => void {
  const observer = new QueryObserver(services.queryClient, {
    queryKey: ['pushRegistration'],
    queryFn: () => registerPushToken(services),
    staleTime: ({ state }) => (state.data ? millisecondsInDay : 0),
    gcTime: 0,
  });
  const stopObserving = observer.subscribe(() => undefined);
  const unsubscribe = subscribeToNotificationPermission(services, () => void observer.refetch());
  return () => {
    unsubscribe();
    stopObserving();
  };
}
