import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAccountState } from '@/hooks/useAccountState';
import { useTheme } from '@/hooks/useTheme';
import { useToday } from '@/hooks/useToday';
import { useTranslator } from '@/hooks/useTranslator';
import { listWeekDates } from '@/lib/local-date';
import { isGoalMetOn } from '@/lib/streak';
import { selectStudyHistory } from '@/services/storage/totals-selectors';
import { SPACE } from '@/theme/metrics';

import { StreakDay } from './StreakDay';

type Props = { streak: number };

export function StreakStrip({ streak }: Props): ReactElement {
  const { t, formatNumber } = useTranslator();
  const { gradients } = useTheme();
  const history = useAccountState(selectStudyHistory);
  const today = useToday();

  return (
    <Row style={styles.strip}>
      <Row gap={SPACE.xs} accessible role="group" aria-label={t('home.streakLabel', { count: streak })}>
        <Icon name="flame" size={28} color={streak > 0 ? gradients.streak[1] : 'outline'} />
        <View>
          <Text variant="value" color={streak > 0 ? 'streak' : 'textSubdued'}>
            {formatNumber(streak)}
          </Text>
          <Text variant="tag" color="textSubdued" style={styles.unit}>
            {t('home.streakUnit')}
          </Text>
        </View>
      </Row>
      <Row gap={2} style={styles.days}>
        {listWeekDates(today).map((date) => (
          <StreakDay key={date} date={date} today={today} isGoalMet={isGoalMetOn(history, date)} />
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACE.md },
  unit: { marginTop: -SPACE.xs },
  // The days shrink to this basis, and wrap below the count only with large text.
  days: { flexGrow: 1, flexBasis: 140 },
});
