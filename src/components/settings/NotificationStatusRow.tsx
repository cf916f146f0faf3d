import type { ReactElement } from 'react';

import { useNotificationPermission } from '@/hooks/notifications/useNotificationPermission';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';

import { SettingsRow } from './SettingsRow';

export function NotificationStatusRow(): ReactElement {
  const { notifier } = useServices().adapters;
  const { t } = useTranslator();
  const { permission, enableNotifications } = useNotificationPermission();
  const isGranted = permission === 'granted';

  return (
    <SettingsRow
      icon={permission === 'denied' ? 'notifications-off' : 'notifications'}
      color={isGranted ? 'success' : 'minutes'}
      title={t('settings.notifications.title')}
      value={t(permission ? `settings.notifications.${permission}` : 'common.loading')}
      onPress={isGranted ? () => notifier.openSystemSettings() : enableNotifications}
    />
  );
}
