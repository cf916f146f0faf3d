import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useServices } from '@/hooks/useServices';

function subscribeToForeground(listener: () => void): () => void {
  return focusManager.subscribe(listener);
}

/** Checks again on each return to the foreground, since the model is switched on in the system settings. */
export function useIsModelAvailable(): boolean {
  const { model } = useServices().adapters;
  return useSyncExternalStore(subscribeToForeground, () => model.isAvailable());
}
