import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { AccountState } from '@/services/storage/account-state';

import { useServices } from './useServices';

/**
 * Re-renders when the result of `selector` changes by shallow comparison. The selector may build one new
 * object or array, but its members must be stable; derive anything deeper with `useMemo`.
 */
export function useAccountState<Result>(selector: (state: AccountState) => Result): Result {
  return useStore(useServices().store, useShallow(selector));
}
