import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { useTranslator } from '@/hooks/useTranslator';
import type { DailyGoal } from '@/lib/goals';
import { zGoalRevision } from '@/services/api/generated/zod.gen';
import { createWholeNumberSchema, getNumberRange } from '@/services/forms/field-schemas';

/** The goal as typed. */
type GoalInput = Record<keyof DailyGoal, string>;

export type GoalForm = UseFormReturn<GoalInput, unknown, DailyGoal>;

export const MINUTES_GOAL_RANGE = getNumberRange(zGoalRevision.shape.dailyMinutesGoal);
export const QUESTIONS_GOAL_RANGE = getNumberRange(zGoalRevision.shape.dailyQuestionsGoal);

export function useGoalForm(initialGoal: DailyGoal): GoalForm {
  const { t } = useTranslator();
  const schema = z.object({
    dailyMinutesGoal: createWholeNumberSchema(t, MINUTES_GOAL_RANGE),
    dailyQuestionsGoal: createWholeNumberSchema(t, QUESTIONS_GOAL_RANGE),
  });
  return useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      dailyMinutesGoal: String(initialGoal.dailyMinutesGoal),
      dailyQuestionsGoal: String(initialGoal.dailyQuestionsGoal),
    },
  });
}
