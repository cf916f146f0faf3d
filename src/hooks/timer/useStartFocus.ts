import { router } from 'expo-router';

import type { StudyTarget } from '@/lib/records';

import { useStartBlock } from './useStartBlock';

/** Returns a function that starts a block as `useStartBlock` does, and opens the Focus tab from any screen. */
export function useStartFocus(): (target?: StudyTarget) => void {
  const startBlock = useStartBlock();
  return (target) => {
    startBlock(target);
    // From a pushed screen, `navigate` would push a second copy of the tabs.
    if (router.canDismiss()) router.dismissTo('/student/focus');
    else router.navigate('/student/focus');
  };
}
