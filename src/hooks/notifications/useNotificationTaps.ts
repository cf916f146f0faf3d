import { useEffect } from 'react';

import { navigateToRoute } from '@/hooks/navigate-to-route';
import { useServices } from '@/hooks/useServices';

/** A path within the app. The router would hand `//host` or `scheme:` to another app. */
const APP_PATH = /^\/\w/;

/**
 * Opens the `url` of each tapped notification. Call it from a role's layout: on a cold start that mounts
 * after the redirect to the first screen, which would otherwise replace the opened route.
 */
export function useNotificationTaps(): void {
  const { notifier } = useServices().adapters;
  useEffect(
    () =>
      notifier.subscribeToTaps((url) => {
        if (APP_PATH.test(url)) navigateToRoute(url);
      }),
    [notifier],
  );
}
