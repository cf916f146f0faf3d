import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';

import { useOverlays } from '@/hooks/useOverlays';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import { useTranslator } from '@/hooks/useTranslator';
import { ZERO_COUNTS } from '@/lib/question-counts';
import type { QuestionEntry, StudyTarget } from '@/lib/records';
import { toQuestionCountInput } from '@/services/forms/question-count-schema';
import { saveQuestionEntry } from '@/services/questions/entry-actions';
import { createEntrySchema, type EntryInput, type EntryValues } from '@/services/questions/entry-schema';
import { selectLastTarget } from '@/services/study/last-target';

type Options = { entry?: QuestionEntry; initialTarget?: StudyTarget; onSaved: () => void };

type EntryForm = { control: Control<EntryInput, unknown, EntryValues>; isDirty: boolean; submitForm: () => void };

export function useEntryForm({ entry, initialTarget, onSaved }: Options): EntryForm {
  const services = useServices();
  const { t } = useTranslator();
  const { showToast } = useOverlays();
  const today = useToday();
  // Assigned once, so that a second tap on Save writes the same record.
  const [entryId] = useState(() => entry?.id ?? createUuid());
  const target = entry ?? initialTarget ?? selectLastTarget(services.store.getState());
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createEntrySchema(t, today)),
    defaultValues: {
      target: target && { subjectId: target.subjectId, topicId: target.topicId },
      counts: toQuestionCountInput(entry ?? ZERO_COUNTS),
      date: entry?.date ?? today,
    },
  });

  function saveValues(values: EntryValues): void {
    saveQuestionEntry(services, entryId, values);
    showToast({ message: entry ? t('common.saved') : t('questions.entry.added', { count: values.counts.solved }) });
    onSaved();
  }

  return { control, isDirty: formState.isDirty, submitForm: () => void handleSubmit(saveValues)() };
}
