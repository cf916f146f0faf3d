import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { CountBadge } from '@/components/ui/CountBadge';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useThreadPreview } from '@/hooks/messages/useThreadPreview';
import { useToday } from '@/hooks/useToday';
import { useTranslator } from '@/hooks/useTranslator';
import { joinDetails } from '@/lib/join-details';
import type { LinkSummary } from '@/services/api/generated/types.gen';
import { formatTimeOrDay, formatUnreadLabel } from '@/services/inbox/inbox-labels';
import { SPACE } from '@/theme/metrics';

type Props = { link: LinkSummary };

export function ThreadRow({ link }: Props): ReactElement {
  const translator = useTranslator();
  const today = useToday();
  const preview = useThreadPreview(link);
  const { partnerName, lastMessage, unreadCount } = link;
  const timeLabel = lastMessage && formatTimeOrDay(translator, lastMessage.sentAt, today);

  return (
    <Touchable
      aria-label={joinDetails([formatUnreadLabel(translator.t, partnerName, unreadCount), preview.text, timeLabel])}
      onPress={() => router.navigate(`/messages/${link.id}`)}
      style={styles.row}
    >
      <Avatar name={partnerName} size={48} />
      <View style={styles.fill}>
        <Row>
          <Text variant="button" numberOfLines={1} style={styles.fill}>
            {partnerName}
          </Text>
          <Text variant="tag" color={unreadCount > 0 ? 'minutes' : 'textSubdued'}>
            {timeLabel}
          </Text>
        </Row>
        <Row>
          <Text variant="caption" color={preview.color} numberOfLines={2} style={styles.fill}>
            {preview.text}
          </Text>
          {unreadCount > 0 && <CountBadge count={unreadCount} />}
        </Row>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.md },
  fill: { flex: 1 },
});
