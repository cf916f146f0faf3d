import type { ReactElement } from 'react';

import { PushPermissionBanner } from '@/components/push/PushPermissionBanner';
import { CardListView } from '@/components/ui/CardListView';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { useInbox } from '@/hooks/inbox/useInbox';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useRefresh } from '@/hooks/useRefresh';

import { EmptyInbox } from './EmptyInbox';
import { NotificationRow } from './NotificationRow';

export function InboxView(): ReactElement {
  const isOffline = useIsOffline();
  const { refreshData } = useRefresh();
  const { notifications, loadOlderNotifications } = useInbox();

  return (
    <CardListView
      items={notifications}
      renderRow={(notification) => <NotificationRow notification={notification} />}
      onEndReached={loadOlderNotifications}
    >
      {isOffline ? <OfflineBanner onRetry={refreshData} /> : <PushPermissionBanner />}
      {notifications.length === 0 && <EmptyInbox />}
    </CardListView>
  );
}
