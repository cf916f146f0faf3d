import type { ReactElement } from 'react';

import { FormNumberStepper } from '@/components/ui/FormNumberStepper';
import { MINUTES_GOAL_RANGE, QUESTIONS_GOAL_RANGE, type GoalForm } from '@/hooks/setup/useGoalForm';
import { useTypedGoal } from '@/hooks/setup/useTypedGoal';
import { useTranslator } from '@/hooks/useTranslator';

const GOAL_STEP = 10;

type Props = { form: GoalForm };

export function GoalSteppers({ form }: Props): ReactElement {
  const { t, formatDuration } = useTranslator();
  const { dailyMinutesGoal, dailyQuestionsGoal } = useTypedGoal(form);

  return (
    <>
      <FormNumberStepper
        control={form.control}
        name="dailyMinutesGoal"
        label={t('home.minutes')}
        caption={dailyMinutesGoal >= 60 ? formatDuration(dailyMinutesGoal) : t('setup.perDay')}
        range={MINUTES_GOAL_RANGE}
        step={GOAL_STEP}
        color="minutes"
      />
      <FormNumberStepper
        control={form.control}
        name="dailyQuestionsGoal"
        label={t('home.questions')}
        caption={t(dailyQuestionsGoal === 0 ? 'home.noTarget' : 'setup.perDay')}
        range={QUESTIONS_GOAL_RANGE}
        step={GOAL_STEP}
        color="questions"
      />
    </>
  );
}
