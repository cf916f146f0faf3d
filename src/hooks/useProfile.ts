import { DEFAULT_PROFILE, type ProfileFields } from '@/lib/profile';
import { selectProfile } from '@/services/storage/record-selectors';

import { useAccountState } from './useAccountState';

/** Returns the defaults while no profile exists: during setup, and while a screen leaves after sign-out. */
export function useProfile(): ProfileFields {
  return useAccountState(selectProfile) ?? DEFAULT_PROFILE;
}
