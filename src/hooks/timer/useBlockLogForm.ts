import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';

import { useAccountState } from '@/hooks/useAccountState';
import { useOverlays } from '@/hooks/useOverlays';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import type { QuestionCounts } from '@/lib/question-counts';
import type { FocusSession } from '@/lib/records';
import {
  createQuestionCountSchema,
  toQuestionCountInput,
  type QuestionCountInput,
} from '@/services/forms/question-count-schema';
import { selectSessionCounts } from '@/services/history/session-selectors';
import { submitBlockLog } from '@/services/timer/block-questions';
import { dispatchTimerCommand } from '@/services/timer/timer-actions';

type BlockLogForm = {
  control: Control<{ counts: QuestionCountInput }, unknown, { counts: QuestionCounts }>;
  isDirty: boolean;
  isEmpty: boolean;
  submitForm: (options: { shouldStartBreak: boolean }) => void;
  /** Keeps the minutes and the questions counted during the block. */
  dismissForm: () => void;
};

export function useBlockLogForm(session: FocusSession): BlockLogForm {
  const services = useServices();
  const { t } = useTranslator();
  const { showToast } = useOverlays();
  const storedCounts = useAccountState((state) => selectSessionCounts(state, session.id));
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ counts: createQuestionCountSchema(t) })),
    defaultValues: { counts: toQuestionCountInput(storedCounts) },
  });

  return {
    control,
    isDirty: formState.isDirty,
    isEmpty: !formState.isDirty && storedCounts.solved === 0,
    submitForm: ({ shouldStartBreak }) =>
      void handleSubmit(({ counts }) => {
        submitBlockLog(services, session, counts);
        if (shouldStartBreak) dispatchTimerCommand(services, { type: 'startBreak' });
        if (counts.solved > 0) showToast({ message: t('timer.log.questionsSaved', { count: counts.solved }) });
      })(),
    dismissForm: () => dispatchTimerCommand(services, { type: 'closeLog', sessionId: session.id }),
  };
}
