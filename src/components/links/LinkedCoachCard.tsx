import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { useUnlinkDialog } from '@/hooks/links/useUnlinkDialog';
import { useToday } from '@/hooks/useToday';
import { useTranslator } from '@/hooks/useTranslator';
import { toLocalDate } from '@/lib/local-date';
import type { LinkSummary } from '@/services/api/generated/types.gen';
import { SPACE } from '@/theme/metrics';

type Props = { link: LinkSummary };

export function LinkedCoachCard({ link }: Props): ReactElement {
  const { t, formatDay } = useTranslator();
  const confirmUnlink = useUnlinkDialog();
  const day = formatDay(toLocalDate(Date.parse(link.createdAt)), useToday());
  const name = link.partnerName;

  return (
    <Card style={styles.card}>
      <ListRow title={name} subtitle={t('links.linkedOn', { day })} leading={<Avatar name={name} />} />
      <Row style={styles.actions}>
        <Button
          label={t('links.sendMessage')}
          accessibilityLabel={`${t('links.sendMessage')}: ${name}`}
          icon="chatbubble-ellipses"
          variant="secondary"
          isCompact
          onPress={() => router.navigate(`/messages/${link.id}`)}
          style={styles.messageButton}
        />
        <Button
          label={t('links.remove')}
          accessibilityLabel={t('links.unlink.label', { name })}
          variant="danger"
          isCompact
          onPress={() => confirmUnlink(link)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACE.xs },
  actions: { flexWrap: 'wrap' },
  messageButton: { flexGrow: 1 },
});
