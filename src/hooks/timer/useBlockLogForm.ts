import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';

import { useAccountState } from '@/hooks/useAccountState';
import { useOverlays } from '@/hooks/useOverlays';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import type { QuestionCounts } from '@/lib/question-counts';
import type { FocusSession } from '@/lib/records';
import { zFocusSession } from '@/services/api/generated/zod.gen';
import { createTextSchema } from '@/services/forms/field-schemas';
import {
  createQuestionCountSchema,
  toQuestionCountInput,
  type QuestionCountInput,
} from '@/services/forms/question-count-schema';
import { selectSessionCounts } from '@/services/history/session-selectors';
import { submitBlockLog } from '@/services/timer/block-questions';
import { dispatchTimerCommand } from '@/services/timer/timer-actions';

import { useStartBlock } from './useStartBlock';

/** What starts once the sheet is saved. */
export type NextPhase = 'break' | 'block' | null;

type BlockLogForm = {
  control: Control<{ counts: QuestionCountInput; note: string }, unknown, { counts: QuestionCounts; note: string }>;
  isDirty: boolean;
  isEmpty: boolean;
  submitForm: (nextPhase: NextPhase) => void;
  /** Keeps the minutes and the questions counted during the block. */
  dismissForm: () => void;
};

export function useBlockLogForm(session: FocusSession, onClose: () => void): BlockLogForm {
  const services = useServices();
  const { t } = useTranslator();
  const { showToast } = useOverlays();
  const startBlock = useStartBlock();
  const storedCounts = useAccountState((state) => selectSessionCounts(state, session.id));
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({ counts: createQuestionCountSchema(t), note: createTextSchema(t, zFocusSession.shape.note) }),
    ),
    defaultValues: { counts: toQuestionCountInput(storedCounts), note: '' },
  });

  return {
    control,
    isDirty: formState.isDirty,
    isEmpty: !formState.isDirty && storedCounts.solved === 0,
    submitForm: (nextPhase) =>
      void handleSubmit(({ counts, note }) => {
        if (note !== '') services.records.updateRecord('focusSessions', session.id, { note });
        submitBlockLog(services, session, counts);
        onClose();
        if (nextPhase === 'break') dispatchTimerCommand(services, { type: 'startBreak' });
        if (nextPhase === 'block') startBlock();
        if (counts.solved > 0) showToast({ message: t('timer.log.questionsSaved', { count: counts.solved }) });
      })(),
    dismissForm: () => {
      dispatchTimerCommand(services, { type: 'closeLog', sessionId: session.id });
      onClose();
    },
  };
}
