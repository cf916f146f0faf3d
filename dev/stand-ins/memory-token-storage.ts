import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TokenStorage } from '@/services/device/token-storage';

type TokenState = { token: string | null };

export function createMemoryTokenStorage(): TokenStorage & { state: StoreApi<TokenState> } {
  const state = createStore<TokenState>(() => ({ token: null }));
  return {
    state,
    readToken: async () => state.getState().token,
    writeToken: async (token) => state.setState({ token }),
    deleteToken: async () => state.setState({ token: null }),
  };
}
