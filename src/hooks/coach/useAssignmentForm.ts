import { useMemo, useState } from 'react';

import { useTaskForm } from '@/hooks/tasks/useTaskForm';
import { chooseCatalogOwner } from '@/lib/coach/coach-tasks';
import { toStudyCatalog } from '@/lib/coach/student-sources';
import type { StudentSummary } from '@/lib/coach/student-summaries';
import type { StudyCatalog } from '@/lib/study-catalog';
import type { LinkedStudentDetail } from '@/services/api/generated/types.gen';
import { toCoachTaskFields } from '@/services/coach/task-fields';
import { toTaskInput, type TaskValues } from '@/services/tasks/task-schema';

import { useAssignTask } from './useAssignTask';
import { useLinkedStudent } from './useLinkedStudent';
import { useStudentSummaries } from './useStudentSummaries';

type AssignmentForm = {
  form: ReturnType<typeof useTaskForm>;
  /** The selected students who are still linked. */
  recipients: readonly StudentSummary[];
  selectRecipients: (studentIds: readonly string[]) => void;
  /** The student whose subjects and topics are in `catalog`. */
  catalogOwner: LinkedStudentDetail | null | undefined;
  catalog: StudyCatalog;
  isPending: boolean;
  error: Error | null;
  /** On success, clears every field except the recipients and the due date, then calls `onAssigned`. */
  submitAssignment: (onAssigned: () => void) => Promise<void>;
};

export function useAssignmentForm(initialStudentId: string | undefined): AssignmentForm {
  const form = useTaskForm();
  const { mutate, isPending, error } = useAssignTask();
  const { data: students = [] } = useStudentSummaries();
  const [selectedIds, setSelectedIds] = useState<readonly string[]>(initialStudentId ? [initialStudentId] : []);
  const [catalogOwnerId, setCatalogOwnerId] = useState(initialStudentId);
  const { data: catalogOwner } = useLinkedStudent(catalogOwnerId);
  const catalog = useMemo(() => toStudyCatalog(catalogOwner ?? { subjects: [], topics: [] }), [catalogOwner]);
  const recipients = students.filter(({ id }) => selectedIds.includes(id));

  function selectRecipients(studentIds: readonly string[]): void {
    setSelectedIds(studentIds);
    // A chosen target refers to the current catalog, and would be lost with it.
    if (form.getValues('target') !== null) return;
    setCatalogOwnerId(chooseCatalogOwner(students.filter(({ id }) => studentIds.includes(id)))?.id);
  }

  function sendValues(values: TaskValues, onAssigned: () => void): void {
    if (recipients.length === 0) return;
    const assignment = { fields: toCoachTaskFields(values, catalog), studentIds: recipients.map(({ id }) => id) };
    mutate(assignment, {
      onSuccess: () => {
        form.reset({ ...toTaskInput(undefined), dueDate: values.dueDate });
        onAssigned();
      },
    });
  }

  return {
    form,
    recipients,
    selectRecipients,
    catalogOwner,
    catalog,
    isPending,
    error,
    submitAssignment: (onAssigned) => form.handleSubmit((values) => sendValues(values, onAssigned))(),
  };
}
