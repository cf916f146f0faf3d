import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';
import {
  getPermissionQueryOptions,
  requestNotificationPermission,
} from '@/services/notifications/notification-permission';
import type { NotificationPermission } from '@/services/notifications/notifier';

type PermissionControls = {
  /** Undefined until the first read finishes. */
  permission: NotificationPermission | undefined;
  /** Shows the system's prompt, or opens the system's settings once the prompt is no longer available. */
  enableNotifications: () => void;
};

export function useNotificationPermission(): PermissionControls {
  const services = useServices();
  const { data: permission } = useQuery(getPermissionQueryOptions(services));

  function enableNotifications(): void {
    if (permission === 'denied') void services.adapters.notifier.openSystemSettings();
    else void requestNotificationPermission(services);
  }

  return { permission, enableNotifications };
}
