import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';

import { useOverlays } from '@/hooks/useOverlays';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import type { DailyGoal } from '@/lib/goals';
import type { Role } from '@/lib/records';
import { saveDailyGoal } from '@/services/account/profile-actions';
import { changeAccountRole } from '@/services/settings/account-actions';

/** Changes to `role` and opens its first screen. `mutate` takes the first goal of a new student, or null. */
export function useRoleChange(role: Role): UseMutationResult<void, Error, DailyGoal | null> {
  const services = useServices();
  const { t } = useTranslator();
  const { showToast } = useOverlays();

  return useMutation({
    mutationFn: async (firstGoal: DailyGoal | null) => {
      await changeAccountRole(services, role);
      if (firstGoal) saveDailyGoal(services, firstGoal);
    },
    onSuccess: () => {
      showToast({ message: t(`settings.role.changed.${role}`) });
      router.replace('/');
    },
  });
}
