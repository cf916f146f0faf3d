import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useStartBlock } from './useStartBlock';

/** Starts a block for the link `/student/focus?action=start`, and removes the parameter so that it acts once. */
export function useStartLink(): void {
  const { action } = useLocalSearchParams<{ action?: string }>();
  const navigation = useNavigation<{ setParams: (parameters: { action: undefined }) => void }>();
  const startBlock = useStartBlock();

  const consumeLink = useEffectEvent(() => {
    navigation.setParams({ action: undefined });
    startBlock();
  });
  useEffect(() => {
    if (action === 'start') consumeLink();
  }, [action]);
}
