import { useHaptics } from '@/hooks/useHaptics';
import { useOverlays } from '@/hooks/useOverlays';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import type { TimerCommand } from '@/lib/timer/timer-commands';
import { getActiveBlock, type BlockPhase } from '@/lib/timer/timer-state';
import { discardBlock, dispatchTimerCommand } from '@/services/timer/timer-actions';
import { TIMER_STATE } from '@/services/timer/timer-selectors';

type TimerControls = {
  sendCommand: (command: TimerCommand) => void;
  /** Asks first, then ends the cycle. */
  requestStop: () => void;
};

export function useTimerControls(): TimerControls {
  const services = useServices();
  const { t } = useTranslator();
  const { showDialog } = useOverlays();
  const playHaptic = useHaptics();

  function sendCommand(command: TimerCommand): void {
    playHaptic('impact');
    dispatchTimerCommand(services, command);
  }

  function confirmStopBlock({ kind, sessionId }: BlockPhase): void {
    showDialog({
      title: t(`timer.stopDialog.${kind}.title`),
      message: t(`timer.stopDialog.${kind}.message`),
      actions: [
        { label: t('timer.stopDialog.save'), onPress: () => sendCommand({ type: 'stop' }) },
        {
          label: t(`timer.stopDialog.${kind}.discard`),
          variant: 'danger',
          onPress: () => discardBlock(services, sessionId),
        },
      ],
      cancelLabel: t('timer.stopDialog.cancel'),
    });
  }

  function confirmEndCycle(): void {
    showDialog({
      title: t('timer.endCycleDialog.title'),
      message: t('timer.endCycleDialog.message'),
      actions: [{ label: t('timer.endCycleDialog.confirm'), onPress: () => sendCommand({ type: 'stop' }) }],
    });
  }

  function requestStop(): void {
    const block = getActiveBlock(services.store.getValue(TIMER_STATE));
    if (block) confirmStopBlock(block);
    else confirmEndCycle();
  }

  return { sendCommand, requestStop };
}
