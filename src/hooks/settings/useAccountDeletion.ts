import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useOverlays } from '@/hooks/useOverlays';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import { deleteAccountEverywhere } from '@/services/settings/account-actions';

/** On success the route guards return to Welcome. */
export function useAccountDeletion(): UseMutationResult<void, Error, void> {
  const services = useServices();
  const { t } = useTranslator();
  const { showToast } = useOverlays();

  return useMutation({
    mutationFn: () => deleteAccountEverywhere(services),
    onSuccess: () => showToast({ message: t('settings.deletion.done') }),
  });
}
