import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { DailyBarChart, type ChartBar } from '@/components/ui/charts/DailyBarChart';
import type { BarSegment } from '@/components/ui/charts/StackedBar';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useSubjectLegend } from '@/hooks/stats/useSubjectLegend';
import { useTranslator } from '@/hooks/useTranslator';
import type { Translator } from '@/i18n/translator';
import { countDaysBetween, DAYS_PER_WEEK, getWeekStart, type LocalDate } from '@/lib/local-date';
import {
  getChangePercent,
  getMetricValue,
  getMetricWeight,
  rankSubjects,
  type DayStats,
  type StatsMetric,
  type WeekStats,
} from '@/lib/stats/week-stats';
import type { SubjectSummary } from '@/lib/study-catalog';
import { ZERO_TOTALS } from '@/lib/study-totals';
import { formatMetric } from '@/services/stats/stats-labels';
import { SPACE } from '@/theme/metrics';

import { EmptyChartMessage } from './EmptyChartMessage';
import { WeekChangeTag } from './WeekChangeTag';

type Props = {
  stats: WeekStats;
  metric: StatsMetric;
  weekStart: LocalDate;
  today: LocalDate;
  subjects: readonly SubjectSummary[];
  onPressDay: (date: LocalDate) => void;
};

function getWeekTitle({ t, formatDate }: Translator, weekStart: LocalDate, today: LocalDate): string {
  const weeksAgo = Math.floor(countDaysBetween(weekStart, today) / DAYS_PER_WEEK);
  if (weeksAgo === 0) return t('stats.week.current');
  if (weeksAgo === 1) return t('stats.week.last');
  return t('stats.week.dated', { date: formatDate(weekStart, 'dayMonthYear') });
}

export function WeekChartCard({ stats, metric, weekStart, today, subjects, onPressDay }: Props): ReactElement {
  const translator = useTranslator();
  const getLegendEntry = useSubjectLegend(subjects);
  const { t, formatDate, formatWeekday } = translator;
  const weekValue = getMetricValue(stats.totals, metric);
  const changePercent = getChangePercent(stats, metric);
  const latestTarget = stats.days.at(-1)?.targets[metric] ?? 0;
  const rankedSubjects = rankSubjects(stats.subjectTotals, metric);

  function listSegments(day: DayStats): BarSegment[] {
    return rankedSubjects
      .map(({ subjectId }) => {
        const totals = day.subjectTotals.find((item) => item.subjectId === subjectId)?.totals ?? ZERO_TOTALS;
        return { ...getLegendEntry(subjectId), weight: getMetricWeight(totals, metric) };
      })
      .filter(({ weight }) => weight > 0);
  }

  const bars = stats.days.map((day): ChartBar => {
    const value = getMetricValue(day.totals, metric);
    return {
      key: day.date,
      label: formatWeekday(day.date, 'short'),
      accessibilityLabel: `${formatDate(day.date, 'weekdayDayMonth')}: ${formatMetric(translator, value, metric)}`,
      value,
      target: day.targets[metric],
      segments: listSegments(day),
      isHighlighted: day.date === today,
    };
  });

  return (
    <Card style={styles.card}>
      <View>
        <Text variant="caption" color="textSubdued">
          {getWeekTitle(translator, weekStart, today)}
        </Text>
        <View style={styles.line}>
          <Text variant="title">{formatMetric(translator, weekValue, metric)}</Text>
          {/* Every week starts at 0, which would read "100% less" each Monday morning. */}
          {changePercent !== null && weekValue > 0 && <WeekChangeTag changePercent={changePercent} />}
        </View>
      </View>
      <View>
        <DailyBarChart bars={bars} onPressBar={onPressDay} />
        {rankedSubjects.length === 0 && <EmptyChartMessage metric={metric} />}
      </View>
      <View style={styles.line}>
        {latestTarget > 0 && (
          <Row gap={SPACE.xs}>
            <Icon name="ellipsis-horizontal-sharp" size={14} color="outline" />
            <Text variant="tag" color="textSubdued">
              {t('stats.goalLine', { target: latestTarget })}
            </Text>
          </Row>
        )}
        {changePercent !== null && (
          <Text variant="tag" color="textSubdued">
            {t(weekStart === getWeekStart(today) ? 'stats.change.sameDays' : 'stats.change.wholeWeek', {
              value: formatMetric(translator, getMetricValue(stats.previousTotals, metric), metric),
            })}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
});
