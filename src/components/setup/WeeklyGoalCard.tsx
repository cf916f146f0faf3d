import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import type { GoalForm } from '@/hooks/setup/useGoalForm';
import { useTypedGoal } from '@/hooks/setup/useTypedGoal';
import { useTranslator } from '@/hooks/useTranslator';
import { DAYS_PER_WEEK } from '@/lib/local-date';

type Props = { form: GoalForm };

/** Shows what the typed daily goal adds up to in a week. */
export function WeeklyGoalCard({ form }: Props): ReactElement {
  const { t, formatDuration, formatNumber } = useTranslator();
  const { dailyMinutesGoal, dailyQuestionsGoal } = useTypedGoal(form);
  return (
    <Card>
      <Row>
        <Icon name="flame" color="streak" />
        <Text variant="label" style={styles.title}>
          {t('setup.goal.weeklyTotal')}
        </Text>
      </Row>
      <Row>
        <StatTile value={formatDuration(dailyMinutesGoal * DAYS_PER_WEEK)} label={t('common.tabs.focus')} />
        <StatTile value={formatNumber(dailyQuestionsGoal * DAYS_PER_WEEK)} label={t('home.questions')} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
