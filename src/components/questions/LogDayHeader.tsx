import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/hooks/useProfile';
import { useToday } from '@/hooks/useToday';
import { useTranslator } from '@/hooks/useTranslator';
import { joinDetails } from '@/lib/join-details';
import type { LocalDate } from '@/lib/local-date';
import { getAccuracy, getNet, type QuestionCounts } from '@/lib/question-counts';
import { SPACE } from '@/theme/metrics';

type Props = { date: LocalDate; totals: QuestionCounts };

export function LogDayHeader({ date, totals }: Props): ReactElement {
  const { t, formatDay, formatPercent } = useTranslator();
  const today = useToday();
  const net = getNet(totals, useProfile().examTrack);

  return (
    <Row style={styles.header}>
      <Text variant="section" role="heading">
        {formatDay(date, today)}
      </Text>
      <Text variant="caption" color="textSubdued" style={styles.totals}>
        {joinDetails([
          t('common.units.questions', { count: totals.solved }),
          net !== null && t('questions.netValue', { net }),
          formatPercent(getAccuracy(totals)),
        ])}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACE.md, paddingBottom: SPACE.sm, paddingHorizontal: SPACE.xs },
  totals: { flex: 1, textAlign: 'right' },
});
