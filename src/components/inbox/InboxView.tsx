import type { ReactElement } from 'react';

import { PushPermissionBanner } from '@/components/push/PushPermissionBanner';
import { CardListView } from '@/components/ui/CardListView';
import { MascotMessage } from '@/components/ui/MascotMessage';
import { useInbox } from '@/hooks/inbox/useInbox';
import { useProfile } from '@/hooks/useProfile';
import { useTranslator } from '@/hooks/useTranslator';

import { NotificationRow } from './NotificationRow';

export function InboxView(): ReactElement {
  const { t } = useTranslator();
  const { role } = useProfile();
  const { notifications, loadOlderNotifications } = useInbox();

  return (
    <CardListView
      items={notifications}
      renderRow={(notification) => <NotificationRow notification={notification} />}
      onEndReached={loadOlderNotifications}
    >
      <PushPermissionBanner />
      {notifications.length === 0 && (
        <MascotMessage pose="break" title={t('inbox.empty.title')} message={t(`inbox.empty.${role}`)} />
      )}
    </CardListView>
  );
}
