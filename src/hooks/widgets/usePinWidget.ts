import { useMutation } from '@tanstack/react-query';

import { useOverlays } from '@/hooks/useOverlays';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import type { WidgetName } from '@/services/widgets/widget-host';

/** Returns a function that opens the launcher's prompt to add a widget, or points to the manual steps. */
export function usePinWidget(): (widgetName: WidgetName) => void {
  const { widgets } = useServices().adapters;
  const { t } = useTranslator();
  const { showToast } = useOverlays();
  const { mutate } = useMutation({
    mutationFn: (widgetName: WidgetName) => widgets.requestPin(widgetName),
    onSettled: (isPromptShown) => {
      if (!isPromptShown) showToast({ message: t('widgets.help.pinUnavailable'), tone: 'danger' });
    },
  });
  return mutate;
}
