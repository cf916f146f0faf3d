import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useUnreadNotifications } from '@/hooks/inbox/useUnreadNotifications';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import { markNotificationsRead } from '@/services/inbox/inbox-actions';

export function MarkAllReadButton(): ReactElement | null {
  const services = useServices();
  const { t } = useTranslator();
  const unreadNotifications = useUnreadNotifications();
  if (unreadNotifications.length === 0) return null;

  return (
    <IconButton
      icon="checkmark-done"
      label={t('inbox.markAllRead')}
      onPress={() => markNotificationsRead(services, unreadNotifications)}
    />
  );
}
