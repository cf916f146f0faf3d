import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useNotificationPermission } from '@/hooks/notifications/useNotificationPermission';
import { useTranslator } from '@/hooks/useTranslator';

export function PushPermissionBanner(): ReactElement | null {
  const { t } = useTranslator();
  const { permission = 'granted', enableNotifications } = useNotificationPermission();
  if (permission === 'granted') return null;

  const action = { label: t('timer.permission.enable'), onPress: enableNotifications };
  return <Banner icon="notifications" color="primary" message={t('inbox.permission')} action={action} />;
}
