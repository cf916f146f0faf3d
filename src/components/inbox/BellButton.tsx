import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useUnreadNotifications } from '@/hooks/inbox/useUnreadNotifications';
import { useTranslator } from '@/hooks/useTranslator';
import { formatUnreadLabel } from '@/services/inbox/inbox-labels';

export function BellButton(): ReactElement {
  const { t } = useTranslator();
  const unreadCount = useUnreadNotifications().length;
  return (
    <IconButton
      icon="notifications-outline"
      label={formatUnreadLabel(t, t('inbox.title'), unreadCount)}
      badgeCount={unreadCount}
      onPress={() => router.navigate('/notifications')}
    />
  );
}
