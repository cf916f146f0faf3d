import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { useProfile } from '@/hooks/useProfile';
import { useToday } from '@/hooks/useToday';
import { useTranslator } from '@/hooks/useTranslator';
import { formatExamCountdown } from '@/services/curriculum/countdown-label';
import { SPACE } from '@/theme/metrics';

export function ExamCountdownTag(): ReactElement | null {
  const { t } = useTranslator();
  const label = formatExamCountdown(t, useProfile(), useToday());
  if (label === null) return null;

  return (
    <Row style={styles.row}>
      <Tag icon="flag" color="onHero" label={label} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', marginBottom: SPACE.xs },
});
