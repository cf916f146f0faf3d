import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';

/** Returns an empty string while a screen leaves after sign-out. */
export function useAccountEmail(): string {
  return useStore(useServices().device.settings, (settings) => settings.account?.email ?? '');
}
