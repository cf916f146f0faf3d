import { useMutation } from '@tanstack/react-query';

import { getActiveBlock } from '@/lib/timer/timer-state';
import { signOut, syncBeforeSignOut } from '@/services/account/sign-out';
import { selectTimerState } from '@/services/timer/timer-selectors';

import { useOverlays } from './useOverlays';
import { useServices } from './useServices';
import { useTranslator } from './useTranslator';

/** `requestSignOut` syncs, then asks for confirmation and names what would be lost. */
export function useSignOut(): { isSigningOut: boolean; requestSignOut: () => void } {
  const services = useServices();
  const { t } = useTranslator();
  const { showDialog } = useOverlays();

  function describeLosses(unsyncedCount: number): string {
    const hasActiveBlock = getActiveBlock(selectTimerState(services.store.getState())) !== null;
    const warnings = [
      unsyncedCount > 0 && t('auth.signOut.unsynced', { count: unsyncedCount }),
      hasActiveBlock && t('auth.signOut.activeBlock'),
    ].filter(Boolean);
    return warnings.length > 0 ? warnings.join(' ') : t('auth.signOut.synced');
  }

  const signOutMutation = useMutation({ mutationFn: () => signOut(services) });
  const syncMutation = useMutation({
    mutationFn: () => syncBeforeSignOut(services),
    onSuccess: (unsyncedCount) =>
      showDialog({
        title: t('auth.signOut.title'),
        message: describeLosses(unsyncedCount),
        actions: [{ label: t('auth.signOut.action'), variant: 'danger', onPress: () => signOutMutation.mutate() }],
      }),
  });

  return {
    isSigningOut: syncMutation.isPending || signOutMutation.isPending,
    requestSignOut: () => syncMutation.mutate(),
  };
}
