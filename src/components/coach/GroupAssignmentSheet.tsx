import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';

import { TaskFacts } from '@/components/tasks/TaskFacts';
import { Divider } from '@/components/ui/Divider';
import { Sheet } from '@/components/ui/Sheet';
import { useTranslator } from '@/hooks/useTranslator';
import { sortRecipientTasks, summarizeAssignment, type Assignment } from '@/lib/coach/assignments';

import { AssignmentActions } from './AssignmentActions';
import { CoachTaskDetailSheet } from './CoachTaskDetailSheet';
import { RecipientTaskRow } from './RecipientTaskRow';

type Props = { assignment: Assignment; onEdit: (assignment: Assignment) => void; onClose: () => void };

/** Each recipient's progress. The buttons act on all of them, and a row opens one recipient's task. */
export function GroupAssignmentSheet({ assignment, onEdit, onClose }: Props): ReactElement {
  const { t } = useTranslator();
  const [openStudentId, setOpenStudentId] = useState<string | null>(null);
  const { template, tasks } = assignment;
  const openTask = tasks.find(({ studentId }) => studentId === openStudentId);

  return (
    <>
      <Sheet
        title={t('coach.tasks.groupTitle', { count: tasks.length })}
        isFullHeight
        hasOwnScrollView
        onClose={onClose}
      >
        <FlashList
          data={sortRecipientTasks(assignment)}
          renderItem={({ item }) => <RecipientTaskRow task={item} onPress={() => setOpenStudentId(item.studentId)} />}
          keyExtractor={({ studentId }) => studentId}
          maintainVisibleContentPosition={{ disabled: true }}
          showsVerticalScrollIndicator={false}
          ListHeaderComponent={
            <>
              <TaskFacts task={summarizeAssignment(assignment)} subject={template.subject} topic={template.topic} />
              <Divider />
            </>
          }
        />
        <AssignmentActions assignment={assignment} onEdit={onEdit} onWithdrawn={onClose} />
      </Sheet>
      {openTask && <CoachTaskDetailSheet task={openTask} onEdit={onEdit} onClose={() => setOpenStudentId(null)} />}
    </>
  );
}
