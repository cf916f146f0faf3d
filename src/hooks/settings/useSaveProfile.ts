import { useOverlays } from '@/hooks/useOverlays';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import type { ProfileFields } from '@/lib/profile';
import { updateProfile } from '@/services/account/profile-actions';

/** Returns a function that saves changes to the profile, confirms it and calls `onSaved`. */
export function useSaveProfile(onSaved: () => void): (changes: Partial<Omit<ProfileFields, 'role'>>) => void {
  const services = useServices();
  const { t } = useTranslator();
  const { showToast } = useOverlays();

  return (changes) => {
    updateProfile(services, changes);
    showToast({ message: t('common.saved') });
    onSaved();
  };
}
