import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListCardItem } from '@/components/ui/ListCardItem';
import { MascotMessage } from '@/components/ui/MascotMessage';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { useExamComparisons } from '@/hooks/mock-exams/useExamComparisons';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useScreenPadding } from '@/hooks/useScreenPadding';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACE } from '@/theme/metrics';

import { MockExamRow } from './MockExamRow';
import { MockExamTrend } from './MockExamTrend';

export function MockExamListView(): ReactElement {
  const { t } = useTranslator();
  const padding = useScreenPadding();
  const refreshControl = useRefreshControl();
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
    <FlashList
      data={comparisons}
      keyExtractor={({ exam }) => exam.id}
      renderItem={({ item, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === comparisons.length - 1}>
          <MockExamRow {...item} onPress={() => router.navigate(`/student/mock-exams/${item.exam.id}`)} />
        </ListCardItem>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={padding}
      ListHeaderComponent={
        <View style={styles.header}>
          <MockExamTrend exams={comparisons.map(({ exam }) => exam)} />
          <SectionTitle
            title={t('mockExams.allExams')}
            trailing={
              <Text variant="caption" color="textSubdued">
                {t('mockExams.examCount', { count: comparisons.length })}
              </Text>
            }
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md, paddingBottom: SPACE.md },
});
