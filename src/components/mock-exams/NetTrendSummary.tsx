import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TrendLineChart } from '@/components/ui/charts/TrendLineChart';
import { Row } from '@/components/ui/Row';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { joinDetails } from '@/lib/join-details';
import type { ExamTest, ExamType } from '@/lib/mock-exams/exam-formats';
import type { NetTrend } from '@/lib/mock-exams/net-trend';

import { NetChangeTag } from './NetChangeTag';

/** `test` is undefined for the trend of the total. */
type Props = { examType: ExamType; test: ExamTest | undefined; trend: NetTrend };

export function NetTrendSummary({ examType, test, trend }: Props): ReactElement {
  const { t, formatDate, formatNumber } = useTranslator();
  const { gradients } = useTheme();
  const points = trend.points.map(({ date, net }) => ({ label: formatDate(date, 'dayMonth'), value: net }));
  const valuesText = points.map(({ label, value }) => `${label}: ${formatNumber(value)}`).join('; ');

  return (
    <>
      <Row>
        <View style={styles.headline}>
          <Text variant="caption" color="textSubdued">
            {joinDetails([t('mockExams.trend.latest', { examType }), test && t(`mockExams.tests.${test.name}`)])}
          </Text>
          <Text variant="title">{t('questions.netValue', { net: trend.latestNet })}</Text>
        </View>
        <NetChangeTag change={trend.latestChange} />
      </Row>
      {points.length > 1 ? (
        <>
          <TrendLineChart
            points={points}
            color={gradients.questions[1]}
            label={t('mockExams.trend.chartLabel', { values: valuesText })}
          />
          <Row>
            <StatTile label={t('mockExams.trend.best')} value={formatNumber(trend.bestNet)} />
            <StatTile label={t('mockExams.trend.average')} value={formatNumber(trend.averageNet)} />
          </Row>
        </>
      ) : (
        <Text color="textSubdued">{t('mockExams.trend.singleExamHint')}</Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  headline: { flex: 1 },
});
