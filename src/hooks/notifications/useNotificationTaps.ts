import { useEffect } from 'react';

import { navigateToRoute } from '@/hooks/navigate-to-route';
import { useServices } from '@/hooks/useServices';
import { SYNC_QUERY_KEY } from '@/services/sync/sync-scheduler';

/** A path within the app. The router would hand `//host` or `scheme:` to another app. */
const APP_PATH = /^\/\w/;

/**
 * Opens the `url` of each tapped notification. Call it from a role's layout: on a cold start that mounts
 * after the redirect to the first screen, which would otherwise replace the opened route.
 */
export function useNotificationTaps(): void {
  const { adapters, queryClient } = useServices();
  useEffect(
    () =>
      adapters.notifier.subscribeToTaps((url) => {
        if (APP_PATH.test(url)) navigateToRoute(url);
        // A push that is tapped in the foreground can precede the sync that pulls its task.
        void queryClient.invalidateQueries({ queryKey: SYNC_QUERY_KEY });
      }),
    [adapters, queryClient],
  );
}
