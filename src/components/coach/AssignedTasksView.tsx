import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { CardListView } from '@/components/ui/CardListView';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { MascotMessage } from '@/components/ui/MascotMessage';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { useAssignments } from '@/hooks/coach/useAssignments';
import { useTranslator } from '@/hooks/useTranslator';
import type { StudentSummary } from '@/lib/coach/student-summaries';
import type { CoachTaskStatus } from '@/services/api/generated/types.gen';
import { SPACE } from '@/theme/metrics';

import { AssignedTasksHero } from './AssignedTasksHero';
import { AssignmentRow } from './AssignmentRow';
import { AssignmentSheets } from './AssignmentSheets';

const STATUSES = ['open', 'overdue', 'done'] as const;

type Props = {
  /** Limits the list to one student. */
  student: StudentSummary | undefined;
  hasNoStudents: boolean;
  onClearStudent: () => void;
  onAssign: () => void;
};

export function AssignedTasksView({ student, hasNoStudents, onClearStudent, onAssign }: Props): ReactElement {
  const { t } = useTranslator();
  const [status, setStatus] = useState<CoachTaskStatus>();
  const [openAssignmentId, setOpenAssignmentId] = useState<string | null>(null);
  const { query, counts, loadNextPage } = useAssignments(status, student?.id);
  const assignments = query.data ?? [];
  const openAssignment = assignments.find(({ id }) => id === openAssignmentId);
  const isEmpty = query.data?.length === 0;
  const isFiltered = status !== undefined || student !== undefined;
  const isFirstUse = isEmpty && (hasNoStudents || !isFiltered);
  const firstUseState = hasNoStudents ? 'noStudents' : 'noTasks';

  // An assignment that leaves the list must not reopen its sheet when another filter lists it again.
  if (query.data && openAssignmentId !== null && !openAssignment) setOpenAssignmentId(null);

  return (
    <>
      <CardListView
        items={assignments}
        renderRow={(item) => <AssignmentRow assignment={item} onPress={() => setOpenAssignmentId(item.id)} />}
        onEndReached={loadNextPage}
      >
        {isFirstUse && (
          <MascotMessage
            title={t(`coach.tasks.${firstUseState}.title`)}
            message={t(`coach.tasks.${firstUseState}.message`)}
            action={{ label: t(hasNoStudents ? 'coach.link.title' : 'coach.assign.action'), onPress: onAssign }}
          />
        )}
        {!isFirstUse && counts && <AssignedTasksHero counts={counts} onAssign={onAssign} />}
        {!isFirstUse && (counts || isFiltered) && (
          <View style={styles.filters}>
            <ChipRow>
              <Chip label={t('coach.tasks.statuses.all')} isSelected={!status} onPress={() => setStatus(undefined)} />
              {STATUSES.map((value) => (
                <Chip
                  key={value}
                  label={t(`coach.tasks.statuses.${value}`)}
                  isSelected={value === status}
                  onPress={() => setStatus(value)}
                />
              ))}
            </ChipRow>
          </View>
        )}
        {student && (
          <Banner
            icon="funnel"
            color="primary"
            message={student.displayName}
            action={{ label: t('common.clear'), onPress: onClearStudent }}
          />
        )}
        <QueryStatus query={query} skeletonCardHeights={[76, 76, 76, 76]} />
        {isEmpty && !isFirstUse && (
          <MascotMessage title={t('coach.tasks.noMatch.title')} message={t('coach.tasks.noMatch.message')} />
        )}
      </CardListView>
      <AssignmentSheets assignment={openAssignment} onClose={() => setOpenAssignmentId(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { marginVertical: -SPACE.xs },
});
