import { useHaptics } from '@/hooks/useHaptics';
import { useOverlays } from '@/hooks/useOverlays';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import type { StudyTarget } from '@/lib/records';
import { getActiveBlock } from '@/lib/timer/timer-state';
import { isSameTarget } from '@/services/study/last-target';
import { changeTimerTarget, startFocusBlock } from '@/services/timer/timer-actions';
import { TIMER_STATE } from '@/services/timer/timer-selectors';

import { usePermissionPrompt } from './usePermissionPrompt';

/**
 * Returns a function that starts a block on `target` or the last target. An active block is never
 * restarted; if `target` differs from its target, a dialog offers to move it there.
 */
export function useStartBlock(): (target?: StudyTarget) => void {
  const services = useServices();
  const { t } = useTranslator();
  const { showDialog } = useOverlays();
  const playHaptic = useHaptics();
  const promptForPermission = usePermissionPrompt();

  return (target) => {
    if (startFocusBlock(services, target)) {
      playHaptic('impact');
      void promptForPermission();
      return;
    }
    const block = getActiveBlock(services.store.getValue(TIMER_STATE));
    if (!block || !target || isSameTarget(block.target, target)) return;
    showDialog({
      title: t('timer.switchTarget.title'),
      message: t('timer.switchTarget.message'),
      actions: [{ label: t('timer.switchTarget.confirm'), onPress: () => changeTimerTarget(services, target) }],
      cancelLabel: t('timer.switchTarget.cancel'),
    });
  };
}
