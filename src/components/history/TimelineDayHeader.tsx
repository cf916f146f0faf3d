import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAccountState } from '@/hooks/useAccountState';
import { useToday } from '@/hooks/useToday';
import { useTranslator } from '@/hooks/useTranslator';
import { joinDetails } from '@/lib/join-details';
import type { LocalDate } from '@/lib/local-date';
import { getMinutes, ZERO_TOTALS } from '@/lib/study-totals';
import { selectStudyHistory } from '@/services/storage/totals-selectors';
import { SPACE } from '@/theme/metrics';

type Props = { date: LocalDate };

export function TimelineDayHeader({ date }: Props): ReactElement {
  const { t, formatDay, formatWeekday, formatDuration } = useTranslator();
  const today = useToday();
  const totals = useAccountState((state) => selectStudyHistory(state).totalsByDate.get(date) ?? ZERO_TOTALS);

  return (
    <Row style={styles.header}>
      <View style={styles.titles}>
        <Text variant="section" role="heading">
          {formatDay(date, today)}
        </Text>
        <Text variant="caption" color="textSubdued">
          {joinDetails([formatWeekday(date, 'short'), t('history.sessionCount', { count: totals.sessionCount })])}
        </Text>
      </View>
      <Text variant="heading">{formatDuration(getMinutes(totals))}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.xs, paddingTop: SPACE.md, paddingBottom: SPACE.sm },
  titles: { flex: 1 },
});
