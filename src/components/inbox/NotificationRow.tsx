import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { navigateToRoute } from '@/hooks/navigate-to-route';
import { useProfile } from '@/hooks/useProfile';
import { useServices } from '@/hooks/useServices';
import { createStylesHook } from '@/hooks/useStyles';
import { useToday } from '@/hooks/useToday';
import { useTranslator } from '@/hooks/useTranslator';
import { joinDetails } from '@/lib/join-details';
import type { InboxNotification } from '@/lib/records';
import { markNotificationsRead } from '@/services/inbox/inbox-actions';
import { formatTimeOrDay } from '@/services/inbox/inbox-labels';
import { getNotificationTimestamp } from '@/services/inbox/inbox-selectors';
import { getNotificationContent } from '@/services/inbox/notification-content';
import { RADII, SPACE } from '@/theme/metrics';

const KIND_TILES: Record<InboxNotification['kind'], ComponentProps<typeof IconTile>> = {
  reminder: { icon: 'alarm', color: 'streak' },
  task_assigned: { icon: 'clipboard', color: 'primary' },
  message: { icon: 'chatbubble-ellipses', color: 'questions' },
  coach_linked: { icon: 'people', color: 'success' },
};

type Props = { notification: InboxNotification };

export function NotificationRow({ notification }: Props): ReactElement {
  const services = useServices();
  const translator = useTranslator();
  const styles = useStyles();
  const { role } = useProfile();
  const timeLabel = formatTimeOrDay(translator, getNotificationTimestamp(notification), useToday());
  const { title, body, url } = getNotificationContent(translator.t, notification);
  const isUnread = notification.readAt === null;

  function openNotification(): void {
    markNotificationsRead(services, [notification]);
    // After a role change, a coach still has a student's notifications but not their routes.
    if (role === 'student' || notification.kind === 'message') navigateToRoute(url);
  }

  return (
    <ListRow
      aria-label={joinDetails([isUnread && translator.t('inbox.unread'), title, body, timeLabel])}
      title={title}
      titleColor={isUnread ? 'text' : 'textSubdued'}
      subtitle={body}
      leading={<IconTile {...KIND_TILES[notification.kind]} />}
      trailing={
        <View style={styles.trailing}>
          <Text variant="tag" color={isUnread ? 'minutes' : 'textSubdued'} maxFontSizeMultiplier={1.3}>
            {timeLabel}
          </Text>
          {isUnread && <View style={styles.unreadDot} />}
        </View>
      }
      onPress={openNotification}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  trailing: { alignItems: 'flex-end', alignSelf: 'flex-start', gap: 6, paddingTop: SPACE.xs },
  unreadDot: { width: 10, height: 10, borderRadius: RADII.pill, backgroundColor: colors.minutes },
}));
