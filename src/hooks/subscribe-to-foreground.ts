import { focusManager } from '@tanstack/react-query';

/** Calls `listener` when the app enters or leaves the foreground. Returns an unsubscribe function. */
export function subscribeToForeground(listener: () => void): () => void {
  return focusManager.subscribe(listener);
}
