import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ProgressBarRow } from '@/components/subjects/ProgressBarRow';
import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { DAYS_PER_WEEK } from '@/lib/local-date';
import type { WeekStats } from '@/lib/stats/week-stats';
import { SPACE } from '@/theme/metrics';

import { GoalProgressRows } from './GoalProgressRows';

type Props = { stats: WeekStats };

export function WeekGoalsSection({ stats }: Props): ReactElement {
  const { t } = useTranslator();
  const { gradients } = useTheme();
  const goalDayCount = stats.days.filter((day) => day.isGoalMet).length;

  return (
    <>
      <SectionTitle title={t('stats.goals.title')} />
      <Card style={styles.card}>
        <GoalProgressRows stats={stats} />
        <ProgressBarRow
          icon="flame"
          color={gradients.streak[1]}
          title={t('stats.goalDays')}
          value={t('stats.goals.ratio', { value: goalDayCount, target: DAYS_PER_WEEK })}
          progress={goalDayCount / DAYS_PER_WEEK}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACE.xs },
});
