import { useSegments } from 'expo-router';
import { useEffect } from 'react';

import { navigateToRoute } from '@/hooks/navigate-to-route';
import { useServices } from '@/hooks/useServices';

/** A path within the app. The router would hand `//host` or `scheme:` to another app. */
const APP_PATH = /^\/\w/;

/** Opens the `url` of each tapped notification. */
export function NotificationTapRouter(): null {
  const { notifier } = useServices().adapters;
  const firstSegment = useSegments().at(0);
  // On a cold start, the redirect from the start route would replace a route that was opened before it.
  const isPastStartRoute = firstSegment !== undefined && firstSegment !== 'auth';

  useEffect(() => {
    if (!isPastStartRoute) return;
    return notifier.subscribeToTaps((url) => {
      if (APP_PATH.test(url)) navigateToRoute(url);
    });
  }, [notifier, isPastStartRoute]);

  return null;
}
