import type { ReactElement } from 'react';

import { GoalPresetCards } from '@/components/setup/GoalPresetCards';
import { GoalSteppers } from '@/components/setup/GoalSteppers';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useCurrentGoal } from '@/hooks/settings/useCurrentGoal';
import { useGoalForm } from '@/hooks/setup/useGoalForm';
import { useOverlays } from '@/hooks/useOverlays';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import { DEFAULT_GOAL } from '@/lib/setup/goal-presets';
import { saveDailyGoal } from '@/services/account/profile-actions';

type Props = { onClose: () => void };

export function GoalSheet({ onClose }: Props): ReactElement {
  const services = useServices();
  const { t } = useTranslator();
  const { showToast } = useOverlays();
  const form = useGoalForm(useCurrentGoal() ?? DEFAULT_GOAL);

  const submitForm = form.handleSubmit((goal) => {
    saveDailyGoal(services, goal);
    showToast({ message: t('common.saved') });
    onClose();
  });

  return (
    <Sheet title={t('settings.goal.title')} hasUnsavedChanges={form.formState.isDirty} onClose={onClose}>
      <GoalPresetCards form={form} />
      <GoalSteppers form={form} />
      <Text variant="caption" color="textSubdued">
        {t('settings.goal.hint')}
      </Text>
      <Button label={t('common.save')} onPress={submitForm} />
    </Sheet>
  );
}
