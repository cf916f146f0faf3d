import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useNotificationPermission } from '@/hooks/notifications/useNotificationPermission';
import { useTranslator } from '@/hooks/useTranslator';

export function PermissionBanner(): ReactElement | null {
  const { t } = useTranslator();
  const { permission, enableNotifications } = useNotificationPermission();
  if (permission === undefined || permission === 'granted') return null;

  return (
    <Banner
      icon="notifications-off"
      message={t(`timer.permission.${permission}`)}
      action={{ label: t('timer.permission.enable'), onPress: enableNotifications }}
    />
  );
}
