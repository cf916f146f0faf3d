import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { CardListView } from '@/components/ui/CardListView';
import { MascotMessage } from '@/components/ui/MascotMessage';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { useExamComparisons } from '@/hooks/mock-exams/useExamComparisons';
import { useTranslator } from '@/hooks/useTranslator';

import { MockExamRow } from './MockExamRow';
import { MockExamTrend } from './MockExamTrend';

export function MockExamListView(): ReactElement {
  const { t } = useTranslator();
  const comparisons = useExamComparisons();

  if (comparisons.length === 0) {
    return (
      <ScreenScroll isRefreshable>
        <MascotMessage
          title={t('mockExams.emptyTitle')}
          message={t('mockExams.emptyMessage')}
          action={{ label: t('mockExams.addFirst'), onPress: () => router.navigate('/student/mock-exams/new') }}
        />
      </ScreenScroll>
    );
  }

  return (
    <CardListView
      items={comparisons.map((comparison) => ({ ...comparison, id: comparison.exam.id }))}
      renderRow={({ id, ...comparison }) => (
        <MockExamRow {...comparison} onPress={() => router.navigate(`/student/mock-exams/${id}`)} />
      )}
    >
      <MockExamTrend exams={comparisons.map(({ exam }) => exam)} />
      <SectionTitle
        title={t('mockExams.allExams')}
        trailing={
          <Text variant="caption" color="textSubdued">
            {t('mockExams.examCount', { count: comparisons.length })}
          </Text>
        }
      />
    </CardListView>
  );
}
