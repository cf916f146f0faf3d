import { useSyncExternalStore } from 'react';

import { subscribeToForeground } from '@/hooks/subscribe-to-foreground';
import { useServices } from '@/hooks/useServices';

/** Checks again on each return to the foreground, since the model is switched on in the system settings. */
export function useIsModelAvailable(): boolean {
  const { model } = useServices().adapters;
  return useSyncExternalStore(subscribeToForeground, () => model.isAvailable());
}
