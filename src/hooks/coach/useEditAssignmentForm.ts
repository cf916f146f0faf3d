import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useTaskForm } from '@/hooks/tasks/useTaskForm';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import type { Assignment } from '@/lib/coach/assignments';
import { chooseCatalogOwner, countUnmatchedTasks, getTaskCatalog } from '@/lib/coach/coach-tasks';
import { toStudyCatalog } from '@/lib/coach/student-sources';
import type { StudyCatalog } from '@/lib/study-catalog';
import { assignTasks, editAssignedTask } from '@/services/api/generated/sdk.gen';
import type { CoachTaskFields } from '@/services/api/generated/types.gen';
import { invalidateCoachQueries, readCoachResponse } from '@/services/coach/coach-requests';
import { toCoachTaskFields, toTaskParams } from '@/services/coach/task-fields';
import type { TaskValues } from '@/services/tasks/task-schema';

import { useLinkedStudent } from './useLinkedStudent';
import { useStudentSummaries } from './useStudentSummaries';
import { useTaskSavedToast } from './useTaskSavedToast';

type EditAssignmentForm = {
  form: ReturnType<typeof useTaskForm>;
  catalog: StudyCatalog;
  isPending: boolean;
  error: Error | null;
  saveAssignment: () => Promise<void>;
};

export function useEditAssignmentForm({ template, tasks }: Assignment, onSaved: () => void): EditAssignmentForm {
  const services = useServices();
  const { t } = useTranslator();
  const showSavedToast = useTaskSavedToast();
  const form = useTaskForm(template);
  const recipients = useStudentSummaries().data?.filter(({ id }) => tasks.some(({ studentId }) => studentId === id));
  const preferredOwner = template.subject ? undefined : chooseCatalogOwner(recipients ?? []);
  const { data: catalogOwner } = useLinkedStudent(preferredOwner?.id ?? template.studentId);
  const catalog = useMemo(
    () => (catalogOwner ? toStudyCatalog(catalogOwner) : getTaskCatalog(template)),
    [catalogOwner, template],
  );

  /** Returns the number of recipients who lack the subject or topic of `fields`. */
  async function sendFields(fields: CoachTaskFields): Promise<number> {
    const { client } = services;
    if (tasks.length === 1) {
      await readCoachResponse(services, editAssignedTask({ client, path: toTaskParams(template), body: fields }));
      return 0;
    }
    // Assigning stored task ids edits them in one transaction, which an unlinked recipient would fail.
    const linkedTasks = tasks.filter(({ studentId }) => recipients?.some(({ id }) => id === studentId) ?? true);
    const body = { ...fields, recipients: linkedTasks.map(toTaskParams) };
    return countUnmatchedTasks(fields, (await readCoachResponse(services, assignTasks({ client, body }))).tasks);
  }

  const { mutate, isPending, error } = useMutation({
    mutationFn: sendFields,
    onSuccess: (unmatchedCount) => showSavedToast(t('common.saved'), unmatchedCount),
    onSettled: () => invalidateCoachQueries(services),
  });

  function sendValues(values: TaskValues): void {
    // `catalog` lacks an unchanged subject or topic that the student has deleted since.
    const hasSameTarget = values.target?.subjectId === template.subjectId && values.target.topicId === template.topicId;
    mutate(toCoachTaskFields(values, hasSameTarget ? getTaskCatalog(template) : catalog), { onSuccess: onSaved });
  }

  return { form, catalog, isPending, error, saveAssignment: form.handleSubmit(sendValues) };
}
