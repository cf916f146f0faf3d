import { useState, type ReactElement } from 'react';

import { AddStudentSheet } from '@/components/coach/AddStudentSheet';
import { AssignedTasksView } from '@/components/coach/AssignedTasksView';
import { AssignTaskSheet } from '@/components/coach/AssignTaskSheet';
import { StudentFilterSheet } from '@/components/coach/StudentFilterSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useStudentSummaries } from '@/hooks/coach/useStudentSummaries';
import { useTranslator } from '@/hooks/useTranslator';

export default function CoachTasksRoute(): ReactElement {
  const { t } = useTranslator();
  const { data: students } = useStudentSummaries();
  const [filterStudentId, setFilterStudentId] = useState<string>();
  const [openSheet, setOpenSheet] = useState<'assign' | 'addStudent' | 'filter' | null>(null);
  const filterStudent = students?.find(({ id }) => id === filterStudentId);
  const hasNoStudents = students?.length === 0;
  const closeSheet = (): void => setOpenSheet(null);
  const startAssignment = (): void => setOpenSheet(hasNoStudents ? 'addStudent' : 'assign');

  return (
    <Screen>
      <TabHeader
        title={t('common.tabs.tasks')}
        actions={
          !hasNoStudents && (
            <>
              <IconButton
                icon="funnel-outline"
                label={t('coach.tasks.filterByStudent')}
                onPress={() => setOpenSheet('filter')}
              />
              <IconButton icon="add" label={t('coach.assign.title')} onPress={startAssignment} />
            </>
          )
        }
      />
      <AssignedTasksView
        student={filterStudent}
        hasNoStudents={hasNoStudents}
        onClearStudent={() => setFilterStudentId(undefined)}
        onAssign={startAssignment}
      />
      {openSheet === 'filter' && (
        <StudentFilterSheet selectedId={filterStudent?.id} onSelect={setFilterStudentId} onClose={closeSheet} />
      )}
      {openSheet === 'assign' && <AssignTaskSheet initialStudentId={filterStudent?.id} onClose={closeSheet} />}
      {openSheet === 'addStudent' && <AddStudentSheet onClose={closeSheet} />}
    </Screen>
  );
}
