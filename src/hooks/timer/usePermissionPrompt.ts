import { useOverlays } from '@/hooks/useOverlays';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import { requestNotificationPermission } from '@/services/notifications/notification-permission';
import type { LocalValue } from '@/services/storage/local-value';

const HAS_PROMPTED: LocalValue<boolean> = { name: 'hasPromptedForNotifications', initialValue: false };

/** Returns a function that says why the timer needs notifications and then requests them, once per account. */
export function usePermissionPrompt(): () => Promise<void> {
  const services = useServices();
  const { store, adapters } = services;
  const { t } = useTranslator();
  const { showDialog } = useOverlays();

  return async () => {
    if (store.getValue(HAS_PROMPTED) || (await adapters.notifier.getPermission()) !== 'undetermined') return;
    store.setValue(HAS_PROMPTED, true);
    showDialog({
      title: t('timer.permission.title'),
      message: t('timer.permission.message'),
      mascotPose: 'focus',
      actions: [{ label: t('timer.permission.allow'), onPress: () => void requestNotificationPermission(services) }],
      cancelLabel: t('timer.permission.later'),
    });
  };
}
