import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';

import { useAccountState } from '@/hooks/useAccountState';
import { useOverlays } from '@/hooks/useOverlays';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import { toTimingValues } from '@/lib/history/session-timing';
import { toLocalDate } from '@/lib/local-date';
import type { QuestionCounts } from '@/lib/question-counts';
import type { FocusSession } from '@/lib/records';
import type { Services } from '@/services/create-services';
import { toQuestionCountInput } from '@/services/forms/question-count-schema';
import { removeFocusSession, saveFocusSession } from '@/services/history/session-actions';
import { createSessionSchema, type SessionInput, type SessionValues } from '@/services/history/session-schema';
import { selectSessionCounts } from '@/services/history/session-selectors';
import { selectLastTarget } from '@/services/study/last-target';
import { selectTimerSettings } from '@/services/timer/timer-selectors';

type SessionForm = {
  control: Control<SessionInput, unknown, SessionValues>;
  isDirty: boolean;
  hasStoredQuestions: boolean;
  submitForm: () => void;
  deleteSession: () => void;
};

function getDefaultValues({ store, adapters }: Services, counts: QuestionCounts, session?: FocusSession): SessionInput {
  const now = new Date(adapters.clock.getNowMs());
  const workSeconds = selectTimerSettings(store.getState()).workMin * 60;
  const timing = toTimingValues(session ?? { localDate: toLocalDate(now), endedAt: now.toISOString(), workSeconds });
  return {
    ...timing,
    minutes: String(timing.minutes),
    target: session ? { subjectId: session.subjectId, topicId: session.topicId } : selectLastTarget(store.getState()),
    counts: toQuestionCountInput(counts),
    note: session?.note ?? '',
  };
}

/** Edits `session`, or adds a manual one when it is undefined. */
export function useSessionForm(session: FocusSession | undefined, onClose: () => void): SessionForm {
  const services = useServices();
  const { t } = useTranslator();
  const { showToast } = useOverlays();
  // Assigned once, so that a second tap on Save writes the same record.
  const [sessionId] = useState(() => session?.id ?? createUuid());
  const counts = useAccountState((state) => selectSessionCounts(state, sessionId));
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createSessionSchema(services, t, session)),
    defaultValues: getDefaultValues(services, counts, session),
  });

  function saveValues(values: SessionValues): void {
    saveFocusSession(services, sessionId, values);
    showToast({ message: t('common.saved') });
    onClose();
  }

  function deleteSession(): void {
    const message =
      counts.solved > 0 ? t('history.deletedWithQuestions', { count: counts.solved }) : t('history.deleted');
    const restoreSession = removeFocusSession(services, sessionId);
    showToast({ message, action: { label: t('common.undo'), onPress: restoreSession } });
    onClose();
  }

  return {
    control,
    isDirty: formState.isDirty,
    hasStoredQuestions: counts.solved > 0,
    submitForm: () => void handleSubmit(saveValues)(),
    deleteSession,
  };
}
