import { useState, type ReactElement } from 'react';

import type { Assignment } from '@/lib/coach/assignments';

import { CoachTaskDetailSheet } from './CoachTaskDetailSheet';
import { EditAssignmentSheet } from './EditAssignmentSheet';
import { GroupAssignmentSheet } from './GroupAssignmentSheet';

type Props = { assignment: Assignment | undefined; onClose: () => void };

/** Shows the details of `assignment`, then its form. The form keeps its own copy, so a list reload loses no input. */
export function AssignmentSheets({ assignment, onClose }: Props): ReactElement | null {
  const [editedAssignment, setEditedAssignment] = useState<Assignment>();

  function startEditing(selectedAssignment: Assignment): void {
    setEditedAssignment(selectedAssignment);
    onClose();
  }

  if (editedAssignment) {
    return <EditAssignmentSheet assignment={editedAssignment} onClose={() => setEditedAssignment(undefined)} />;
  }
  if (!assignment) return null;
  return assignment.tasks.length === 1 ? (
    <CoachTaskDetailSheet task={assignment.template} onEdit={startEditing} onClose={onClose} />
  ) : (
    <GroupAssignmentSheet assignment={assignment} onEdit={startEditing} onClose={onClose} />
  );
}
