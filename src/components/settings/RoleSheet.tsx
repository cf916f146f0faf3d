import { useState, type ReactElement } from 'react';

import { GoalPresetCards } from '@/components/setup/GoalPresetCards';
import { GoalSteppers } from '@/components/setup/GoalSteppers';
import { RoleSummary } from '@/components/setup/RoleSummary';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useCurrentGoal } from '@/hooks/settings/useCurrentGoal';
import { useRoleChange } from '@/hooks/settings/useRoleChange';
import { useGoalForm } from '@/hooks/setup/useGoalForm';
import { useProfile } from '@/hooks/useProfile';
import { useTranslator } from '@/hooks/useTranslator';
import type { DailyGoal } from '@/lib/goals';
import { DEFAULT_GOAL } from '@/lib/setup/goal-presets';
import { getErrorMessageKey } from '@/services/api/error-messages';

type Props = { onClose: () => void };

export function RoleSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslator();
  // Read once, so that the sheet does not offer the opposite change when the new role arrives.
  const [currentRole] = useState(useProfile().role);
  const nextRole = currentRole === 'student' ? 'coach' : 'student';
  const isGoalNeeded = useCurrentGoal() === null && nextRole === 'student';
  const goalForm = useGoalForm(DEFAULT_GOAL);
  const { mutate, error, isPending } = useRoleChange(nextRole);
  const errorKey = getErrorMessageKey(error, { has_active_links: `settings.role.hasLinks.${currentRole}` });

  function submitChange(firstGoal: DailyGoal | null): void {
    mutate(firstGoal, { onSuccess: onClose });
  }

  return (
    <Sheet title={t(`settings.role.question.${nextRole}`)} onClose={onClose}>
      <RoleSummary role={nextRole} />
      {isGoalNeeded ? (
        <>
          <Text variant="section" role="heading">
            {t('settings.goal.title')}
          </Text>
          <GoalPresetCards form={goalForm} />
          <GoalSteppers form={goalForm} />
        </>
      ) : (
        <Text color="textSubdued">{t('settings.role.hint')}</Text>
      )}
      {error && <Banner icon="alert-circle" color="danger" message={t(errorKey)} />}
      <Button
        label={t(`settings.role.switchTo.${nextRole}`)}
        icon="swap-horizontal"
        isLoading={isPending}
        onPress={isGoalNeeded ? goalForm.handleSubmit(submitChange) : () => submitChange(null)}
      />
    </Sheet>
  );
}
