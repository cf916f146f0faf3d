import { secondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import type { Translate } from '@/i18n/translate';
import { resolveSessionTiming, type TimingValues } from '@/lib/history/session-timing';
import type { QuestionCounts } from '@/lib/question-counts';
import type { FocusSession, StudyTarget } from '@/lib/records';
import { zFocusSession } from '@/services/api/generated/zod.gen';
import type { Services } from '@/services/create-services';
import {
  createTargetSchema,
  createTextSchema,
  createWholeNumberSchema,
  getNumberRange,
} from '@/services/forms/field-schemas';
import { createQuestionCountSchema, type QuestionCountInput } from '@/services/forms/question-count-schema';
import { selectStudyHistory } from '@/services/storage/totals-selectors';

export const SESSION_MINUTE_RANGE = { min: 1, max: getNumberRange(zFocusSession.shape.workSeconds).max / 60 };

export type SessionInput = Omit<TimingValues, 'minutes'> & {
  target: StudyTarget | null;
  minutes: string;
  counts: QuestionCountInput;
  note: string;
};

export type SessionValues = TimingValues & { target: StudyTarget; counts: QuestionCounts; note: string };

/** By default a refinement also runs on a number that is out of range, which may not fit in a `Date`. */
function areFieldsValid({ issues }: z.core.ParsePayload): boolean {
  return issues.length === 0;
}

/** `session` is the one being edited. The clock and the day's total are read at validation time. */
export function createSessionSchema(
  { store, adapters }: Services,
  t: Translate,
  session?: FocusSession,
): z.ZodType<SessionValues, SessionInput> {
  function isEndValid(values: TimingValues): boolean {
    const { endedAt } = resolveSessionTiming(values, session);
    return endedAt === session?.endedAt || Date.parse(endedAt) <= adapters.clock.getNowMs();
  }

  function isDayTotalValid(values: TimingValues): boolean {
    const { localDate, workSeconds } = resolveSessionTiming(values, session);
    const addedSeconds = workSeconds - (session?.localDate === localDate ? session.workSeconds : 0);
    const storedSeconds = selectStudyHistory(store.getState()).totalsByDate.get(localDate)?.workSeconds ?? 0;
    return addedSeconds <= 0 || storedSeconds + addedSeconds <= secondsInDay;
  }

  return z
    .object({
      target: createTargetSchema(t),
      date: z.string(),
      endTime: z.string(),
      minutes: createWholeNumberSchema(t, SESSION_MINUTE_RANGE),
      counts: createQuestionCountSchema(t),
      note: createTextSchema(t, zFocusSession.shape.note),
    })
    .refine(isEndValid, { when: areFieldsValid, path: ['endTime'], message: t('history.form.futureEnd') })
    .refine(isDayTotalValid, { when: areFieldsValid, path: ['minutes'], message: t('history.form.dayFull') });
}
