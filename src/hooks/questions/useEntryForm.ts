import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';

import { useHaptics } from '@/hooks/useHaptics';
import { useOverlays } from '@/hooks/useOverlays';
import { useRecord } from '@/hooks/useRecord';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import { useTranslator } from '@/hooks/useTranslator';
import { ZERO_COUNTS } from '@/lib/question-counts';
import type { QuestionEntry, StudyTarget } from '@/lib/records';
import { saveQuestionEntry } from '@/services/questions/entry-actions';
import { createEntrySchema, toEntryInput, type EntryInput, type EntryValues } from '@/services/questions/entry-schema';
import { selectLastTarget } from '@/services/study/last-target';

type Options = { entry?: QuestionEntry; initialTarget?: StudyTarget; onClose: () => void };

type EntryForm = {
  control: Control<EntryInput, unknown, EntryValues>;
  isDirty: boolean;
  saveAndClose: () => void;
  /** Saves, then clears the counts for another entry with the same target and date. */
  saveAndReset: () => void;
};

export function useEntryForm({ entry, initialTarget, onClose }: Options): EntryForm {
  const services = useServices();
  const { t } = useTranslator();
  const { showToast } = useOverlays();
  const playHaptic = useHaptics();
  const today = useToday();
  // Assigned before the save, so that a second tap on Save writes the same record.
  const [entryId, setEntryId] = useState(() => entry?.id ?? createUuid());
  const [hasSavedEntry, setHasSavedEntry] = useState(false);
  const storedEntry = useRecord('questionEntries', entry?.id ?? null) ?? entry;
  const storedInput = storedEntry && toEntryInput(storedEntry, storedEntry, storedEntry.date);
  const {
    control,
    formState: { isDirty },
    handleSubmit,
    reset,
  } = useForm({
    resolver: zodResolver(createEntrySchema(t, today)),
    defaultValues:
      storedInput ?? toEntryInput(initialTarget ?? selectLastTarget(services.store.getState()), ZERO_COUNTS, today),
    // Unedited fields follow the stored entry, which a widget or another device can change while the form is open.
    values: storedInput,
    resetOptions: { keepDirtyValues: true },
  });

  function saveValues(values: EntryValues): void {
    saveQuestionEntry(services, entryId, values);
    playHaptic('success');
    showToast({ message: entry ? t('common.saved') : t('questions.entry.added', { count: values.counts.solved }) });
  }

  const submitAndClose = handleSubmit((values) => {
    saveValues(values);
    onClose();
  });

  const submitAndReset = handleSubmit((values) => {
    saveValues(values);
    setEntryId(createUuid());
    setHasSavedEntry(true);
    reset(toEntryInput(values.target, ZERO_COUNTS, values.date), { keepDirtyValues: false });
  });

  return {
    control,
    isDirty,
    saveAndClose: hasSavedEntry && !isDirty ? onClose : () => void submitAndClose(),
    saveAndReset: () => void submitAndReset(),
  };
}
