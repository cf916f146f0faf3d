import { navigateToRoute } from '@/hooks/navigate-to-route';
import type { StudyTarget } from '@/lib/records';

import { useStartBlock } from './useStartBlock';

/** Returns a function that starts a block as `useStartBlock` does, and opens the Focus tab from any screen. */
export function useStartFocus(): (target?: StudyTarget) => void {
  const startBlock = useStartBlock();
  return (target) => {
    startBlock(target);
    navigateToRoute('/student/focus');
  };
}
