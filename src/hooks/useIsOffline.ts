import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useServices } from './useServices';

function subscribeToConnection(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

/** Returns whether the device has no connection or the last sync could not reach the server. */
export function useIsOffline(): boolean {
  const isConnected = useSyncExternalStore(subscribeToConnection, () => onlineManager.isOnline());
  const isServerUnreachable = useStore(useServices().sync.status, (status) => status.isServerUnreachable);
  return !isConnected || isServerUnreachable;
}
