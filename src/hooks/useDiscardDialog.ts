import { useOverlays } from './useOverlays';
import { useTranslator } from './useTranslator';

/** Returns a function that asks before unsaved input is lost, and calls `onDiscard` if the user agrees. */
export function useDiscardDialog(): (onDiscard: () => void) => void {
  const { t } = useTranslator();
  const { showDialog } = useOverlays();
  return (onDiscard) =>
    showDialog({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      actions: [{ label: t('common.discard.confirm'), variant: 'danger', onPress: onDiscard }],
      cancelLabel: t('common.discard.cancel'),
    });
}
