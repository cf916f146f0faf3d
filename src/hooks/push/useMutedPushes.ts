import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useServices } from '@/hooks/useServices';

/** Hides the pushes that would open `url` while the calling screen is focused, since it already shows their content. */
export function useMutedPushes(url: string): void {
  const { notifier } = useServices().adapters;
  useFocusEffect(
    useCallback(() => {
      notifier.setMutedUrl(url);
      return () => notifier.setMutedUrl(null);
    }, [notifier, url]),
  );
}
