import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProgressBarRow } from '@/components/subjects/ProgressBarRow';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { getProgressRatio } from '@/lib/goals';
import { joinDetails } from '@/lib/join-details';
import { getMetricValue, STATS_METRICS, type PeriodStats } from '@/lib/stats/week-stats';

const METRIC_ICONS = { minutes: 'time', questions: 'checkmark-done-circle' } as const;

type Props = { stats: PeriodStats };

/** Minutes and questions against the goals of a day or a week. */
export function GoalProgressRows({ stats: { totals, targets } }: Props): ReactElement {
  const { t, formatNumber } = useTranslator();
  const { gradients } = useTheme();

  return (
    <View>
      {STATS_METRICS.map((metric) => {
        const value = getMetricValue(totals, metric);
        const target = targets[metric];
        return (
          <ProgressBarRow
            key={metric}
            icon={METRIC_ICONS[metric]}
            color={gradients[metric][1]}
            title={t(`home.${metric}`)}
            value={
              target > 0
                ? t('stats.goals.ratio', { value, target })
                : joinDetails([formatNumber(value), t('home.noTarget')])
            }
            progress={getProgressRatio(value, target)}
          />
        );
      })}
    </View>
  );
}
