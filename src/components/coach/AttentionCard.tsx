import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/hooks/useTranslator';
import { listAttentionReasons } from '@/lib/coach/attention';
import type { LinkedStudentDetail } from '@/services/api/generated/types.gen';
import { SPACE } from '@/theme/metrics';

import { AttentionTags } from './AttentionTags';

type Props = { student: LinkedStudentDetail };

export function AttentionCard({ student }: Props): ReactElement | null {
  const { t } = useTranslator();
  const reasons = listAttentionReasons(student, Date.parse(student.serverTime));
  if (reasons.length === 0) return null;

  return (
    <Card style={styles.card}>
      <Text variant="label" role="heading">
        {t('coach.attention.title')}
      </Text>
      <AttentionTags reasons={reasons} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: SPACE.md },
});
