import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { useOverlays } from '@/hooks/useOverlays';
import { useTranslator } from '@/hooks/useTranslator';

/** The actions of the back buttons and of the iOS back gesture. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * Asks for confirmation before navigation discards unsaved cards or an unfinished quiz. A back action then calls
 * `returnToForm` instead of closing the screen, which preserves the notes. The returned function does the same.
 */
export function useResultGuard(
  tool: 'cards' | 'quiz',
  hasUnsavedResult: boolean,
  returnToForm: () => void,
): () => void {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const { showDialog } = useOverlays();

  function confirmDiscard(onDiscard: () => void): void {
    showDialog({
      title: t(`ai.${tool}.discard.title`),
      message: t(`ai.${tool}.discard.message`),
      actions: [{ label: t(`ai.${tool}.discard.confirm`), variant: 'danger', onPress: onDiscard }],
      cancelLabel: t(`ai.${tool}.discard.cancel`),
    });
  }

  usePreventRemove(hasUnsavedResult, ({ data: { action } }) =>
    confirmDiscard(BACK_ACTION_TYPES.includes(action.type) ? returnToForm : () => navigation.dispatch(action)),
  );
  return () => confirmDiscard(returnToForm);
}
