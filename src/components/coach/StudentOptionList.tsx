import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Checkmark } from '@/components/ui/Checkmark';
import { ChipRow } from '@/components/ui/ChipRow';
import { ListRow } from '@/components/ui/ListRow';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { SearchField } from '@/components/ui/SearchField';
import { useStudentSummaries } from '@/hooks/coach/useStudentSummaries';
import { useTranslator } from '@/hooks/useTranslator';
import { searchStudents, type StudentSummary } from '@/lib/coach/student-summaries';
import { joinDetails } from '@/lib/join-details';
import { formatAttentionReason, formatExamChoice } from '@/services/coach/coach-labels';
import { SPACE } from '@/theme/metrics';

import { NoMatchingStudents } from './NoMatchingStudents';

type Props = {
  optionRole: 'checkbox' | 'radio';
  selectedIds: readonly string[];
  onPressStudent: (studentId: string) => void;
  /** Returns the chips above the list. `visibleStudents` are those that match the search. */
  renderShortcuts: (visibleStudents: readonly StudentSummary[]) => ReactElement;
};

/** A searchable, virtualized list of the coach's students that fills a sheet. */
export function StudentOptionList({ optionRole, selectedIds, onPressStudent, renderShortcuts }: Props): ReactElement {
  const translator = useTranslator();
  const query = useStudentSummaries();
  const [searchQuery, setSearchQuery] = useState('');
  const { t } = translator;
  const visibleStudents = searchStudents(query.data ?? [], searchQuery);

  function renderOption(student: StudentSummary): ReactElement {
    const { id, displayName } = student;
    const [reason] = student.attentionReasons;
    const isSelected = selectedIds.includes(id);
    return (
      <ListRow
        role={optionRole}
        aria-checked={isSelected}
        title={displayName}
        subtitle={joinDetails([
          formatExamChoice(translator, student),
          reason && formatAttentionReason(translator, reason),
        ])}
        leading={<Avatar name={displayName} />}
        trailing={<Checkmark isChecked={isSelected} shape={optionRole === 'radio' ? 'circle' : 'square'} />}
        onPress={() => onPressStudent(id)}
      />
    );
  }

  return (
    <View style={styles.container}>
      <SearchField label={t('coach.search.label')} query={searchQuery} onChange={setSearchQuery} />
      <FlashList
        data={visibleStudents}
        renderItem={({ item }) => renderOption(item)}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.listContent}
        ListHeaderComponent={
          <>
            <QueryStatus query={query} skeletonCardHeights={[76, 76, 76]} />
            {visibleStudents.length > 0 && <ChipRow>{renderShortcuts(visibleStudents)}</ChipRow>}
          </>
        }
        ListEmptyComponent={query.data && <NoMatchingStudents />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: SPACE.sm },
  // Includes the width by which `ChipRow` extends past its parent, so that the list does not clip it.
  list: { marginHorizontal: -SPACE.lg },
  listContent: { paddingHorizontal: SPACE.lg },
});
