import { useMutation } from '@tanstack/react-query';

import { signOut, syncBeforeSignOut } from '@/services/account/sign-out';

import { useOverlays } from './useOverlays';
import { useServices } from './useServices';
import { useTranslator } from './useTranslator';

/** `requestSignOut` syncs, then asks for confirmation with the number of records that would be lost. */
export function useSignOut(): { isSigningOut: boolean; requestSignOut: () => void } {
  const services = useServices();
  const { t } = useTranslator();
  const { showDialog } = useOverlays();
  const signOutMutation = useMutation({ mutationFn: () => signOut(services) });
  const syncMutation = useMutation({
    mutationFn: () => syncBeforeSignOut(services),
    onSuccess: (unsyncedCount) =>
      showDialog({
        title: t('auth.signOut.title'),
        message: unsyncedCount > 0 ? t('auth.signOut.unsynced', { count: unsyncedCount }) : t('auth.signOut.synced'),
        actions: [{ label: t('auth.signOut.action'), variant: 'danger', onPress: () => signOutMutation.mutate() }],
      }),
  });

  return {
    isSigningOut: syncMutation.isPending || signOutMutation.isPending,
    requestSignOut: () => syncMutation.mutate(),
  };
}
