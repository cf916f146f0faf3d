import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAccountState } from '@/hooks/useAccountState';
import { useToday } from '@/hooks/useToday';
import { useTranslator } from '@/hooks/useTranslator';
import { joinDetails } from '@/lib/join-details';
import { describeRecord } from '@/services/settings/record-description';
import type { QueuedRow } from '@/services/sync/upload-queue';
import { SPACE } from '@/theme/metrics';

type Props = { row: QueuedRow; onRetry: () => void; onDiscard: () => void };

export function RefusedRowCard({
  row: { collection, record, rejectionCode },
  onRetry,
  onDiscard,
}: Props): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const today = useToday();
  const description = useAccountState((state) => describeRecord({ state, translator, today }, collection, record.id));
  const title = joinDetails([t(`sync.collections.${collection}`), record.deletedAt && t('sync.refused.deleted')]);

  return (
    <Card role="group" aria-label={joinDetails([title, description])} style={styles.card}>
      <View>
        <ListRow title={title} subtitle={description} leading={<IconTile icon="alert-circle" color="danger" />} />
        {rejectionCode && <Text>{t(`sync.reasons.${rejectionCode}`)}</Text>}
      </View>
      <Row style={styles.actions}>
        <Button label={t('common.retry')} variant="secondary" isCompact onPress={onRetry} style={styles.action} />
        <Button
          label={t('sync.refused.discard')}
          variant="danger"
          isCompact
          onPress={onDiscard}
          style={styles.action}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACE.md, paddingTop: SPACE.xs },
  actions: { flexWrap: 'wrap' },
  action: { flexGrow: 1 },
});
