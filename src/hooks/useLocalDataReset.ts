import { useMutation } from '@tanstack/react-query';

import { useOverlays } from './useOverlays';
import { useServices } from './useServices';
import { useTranslator } from './useTranslator';

/** Returns a function that asks, then removes unreadable local data and starts the app signed out. */
export function useLocalDataReset(): () => void {
  const { account } = useServices();
  const { t } = useTranslator();
  const { showDialog, showToast } = useOverlays();
  const mutation = useMutation({
    mutationFn: async () => {
      await account.closeSession();
      await account.restoreSession();
    },
    onError: () => showToast({ message: t('common.errors.title'), tone: 'danger' }),
  });

  return () =>
    showDialog({
      title: t('auth.reset.title'),
      message: t('auth.reset.message'),
      actions: [{ label: t('auth.reset.confirm'), variant: 'danger', onPress: () => mutation.mutate() }],
    });
}
