import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TaskRow } from '@/components/tasks/TaskRow';
import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { CardListView } from '@/components/ui/CardListView';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Icon } from '@/components/ui/Icon';
import { MascotMessage } from '@/components/ui/MascotMessage';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { useAssignedTasks } from '@/hooks/coach/useAssignedTasks';
import { useTranslator } from '@/hooks/useTranslator';
import type { StudentSummary } from '@/lib/coach/student-summaries';
import type { CoachTask, CoachTaskStatus } from '@/services/api/generated/types.gen';
import { SPACE } from '@/theme/metrics';

import { AssignedTasksHero } from './AssignedTasksHero';
import { CoachTaskSheets } from './CoachTaskSheets';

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
  const [openTaskId, setOpenTaskId] = useState<string | null>(null);
  const { query, counts, loadNextPage } = useAssignedTasks(status, student?.id);
  const tasks = query.data ?? [];
  const isEmpty = query.data?.length === 0;
  const isFiltered = status !== undefined || student !== undefined;
  const isFirstUse = isEmpty && (hasNoStudents || !isFiltered);
  const firstUseState = hasNoStudents ? 'noStudents' : 'noTasks';

  function renderTask(task: CoachTask): ReactElement {
    return (
      <TaskRow
        task={task}
        details={[task.studentName]}
        leading={<Avatar name={task.studentName} />}
        trailing={task.status === 'done' && <Icon name="checkmark-circle" color="success" />}
        onPress={() => setOpenTaskId(task.id)}
      />
    );
  }

  return (
    <>
      <CardListView items={tasks} renderRow={renderTask} onEndReached={loadNextPage}>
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
      <CoachTaskSheets task={tasks.find(({ id }) => id === openTaskId)} onClose={() => setOpenTaskId(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { marginVertical: -SPACE.xs },
});
