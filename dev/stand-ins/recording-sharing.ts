import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Sharing } from '@/services/device/sharing';

export type SharedFile = { fileName: string; content: string };

type SharingState = { lastText: string | null; lastFile: SharedFile | null };

export function createRecordingSharing(): Sharing & { state: StoreApi<SharingState> } {
  const state = createStore<SharingState>(() => ({ lastText: null, lastFile: null }));
  return {
    state,
    shareText: async (lastText) => state.setState({ lastText }),
    shareCsvFile: async (fileName, content) => state.setState({ lastFile: { fileName, content } }),
    deleteSharedFiles: () => state.setState({ lastFile: null }),
  };
}
