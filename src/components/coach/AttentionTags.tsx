import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { useTranslator } from '@/hooks/useTranslator';
import type { AttentionReason } from '@/lib/coach/attention';
import { formatAttentionReason } from '@/services/coach/coach-labels';
import { SPACE } from '@/theme/metrics';

type Props = { reasons: readonly AttentionReason[] };

export function AttentionTags({ reasons }: Props): ReactElement {
  const translator = useTranslator();
  return (
    <Row gap={SPACE.xs} style={styles.tags}>
      {reasons.map((reason) => (
        <Tag key={reason.kind} label={formatAttentionReason(translator, reason)} color="danger" icon="alert-circle" />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tags: { flexWrap: 'wrap' },
});
