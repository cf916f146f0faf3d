import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useUnreadMessageCount } from '@/hooks/messages/useUnreadMessageCount';
import { useTranslator } from '@/hooks/useTranslator';
import { formatUnreadLabel } from '@/services/inbox/inbox-labels';

export function MessagesButton(): ReactElement {
  const { t } = useTranslator();
  const unreadCount = useUnreadMessageCount();
  return (
    <IconButton
      icon="chatbubble-ellipses-outline"
      label={formatUnreadLabel(t, t('common.tabs.messages'), unreadCount)}
      badgeCount={unreadCount}
      onPress={() => router.navigate('/messages')}
    />
  );
}
