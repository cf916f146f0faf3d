import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { MascotMessage } from '@/components/ui/MascotMessage';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { useStudentSummaries } from '@/hooks/coach/useStudentSummaries';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useScreenPadding } from '@/hooks/useScreenPadding';
import { useTranslator } from '@/hooks/useTranslator';
import { needsAttention, searchStudents } from '@/lib/coach/student-summaries';
import { SPACE } from '@/theme/metrics';

import { CoachDashboardHero } from './CoachDashboardHero';
import { LinkingGuide } from './LinkingGuide';
import { NoMatchingStudents } from './NoMatchingStudents';
import { StudentSummaryCard } from './StudentSummaryCard';

type Props = { searchQuery: string | null; onAddStudent: () => void };

export function CoachDashboardView({ searchQuery, onAddStudent }: Props): ReactElement {
  const { t } = useTranslator();
  const padding = useScreenPadding();
  const refreshControl = useRefreshControl();
  const query = useStudentSummaries();
  const [isFiltered, setIsFiltered] = useState(false);
  const students = query.data ?? [];
  const flaggedStudents = students.filter(needsAttention);
  const filteredStudents = isFiltered ? flaggedStudents : students;
  const isSearching = searchQuery !== null;
  const visibleStudents = isSearching ? searchStudents(students, searchQuery) : filteredStudents;

  const header = (
    <View style={styles.header}>
      <QueryStatus query={query} skeletonCardHeights={[136, 100, 100, 76, 76]} />
      {query.data?.length === 0 && <LinkingGuide onAddStudent={onAddStudent} />}
      {students.length > 0 && !isSearching && (
        <>
          <CoachDashboardHero students={students} />
          <ChipRow>
            <Chip
              label={t('coach.dashboard.all', { count: students.length })}
              isSelected={!isFiltered}
              onPress={() => setIsFiltered(false)}
            />
            <Chip
              label={t('coach.attention.filter', { count: flaggedStudents.length })}
              icon="alert-circle"
              iconColor="danger"
              isSelected={isFiltered}
              onPress={() => setIsFiltered(true)}
            />
          </ChipRow>
          {visibleStudents.length === 0 && (
            <MascotMessage
              pose="success"
              title={t('coach.attention.emptyTitle')}
              message={t('coach.attention.emptyMessage')}
            />
          )}
        </>
      )}
      {students.length > 0 && isSearching && visibleStudents.length === 0 && <NoMatchingStudents />}
    </View>
  );

  return (
    <FlashList
      // A new list starts at the top.
      key={String(isSearching)}
      data={visibleStudents}
      renderItem={({ item }) => <StudentSummaryCard student={item} />}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={header}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={padding}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.sm, paddingBottom: SPACE.sm },
});
