import { focusManager, QueryObserver } from '@tanstack/react-query';

import { getRetryDelayMs } from '@/lib/retry-delay';
import type { Services } from '@/services/create-services';
import type { AnyRecord } from '@/services/storage/table';

import { selectUnsyncedRows } from './upload-queue';

const SYNC_QUERY_KEY = ['sync'] as const;

const SYNC_INTERVAL_MS = 30_000;
const CHANGE_DEBOUNCE_MS = 1000;

/** Syncs now, after a change, on foreground, on reconnect and on an interval. Returns a function that stops it. */
export function startSyncScheduler({ sync, store, account, queryClient }: Services): () => void {
  const observer = new QueryObserver(queryClient, {
    queryKey: SYNC_QUERY_KEY,
    queryFn: async () => {
      if (!account.status.getState().isTokenExpired) await sync.syncNow();
      return null;
    },
    networkMode: 'always',
    retry: false,
    gcTime: 0,
    refetchOnMount: 'always',
    refetchOnReconnect: 'always',
    refetchOnWindowFocus: 'always',
    refetchInterval: () => {
      const { failureCount } = sync.status.getState();
      return failureCount === 0 ? SYNC_INTERVAL_MS : getRetryDelayMs(failureCount, Math.random());
    },
  });
  const stopObserving = observer.subscribe(() => undefined);

  // A sync also changes the tables; only a record version that is new to the queue asks for another.
  const queuedRecords = new WeakSet<AnyRecord>();
  function syncNewEdits(): void {
    const newRows = selectUnsyncedRows(store.getState()).filter(({ record }) => !queuedRecords.has(record));
    for (const { record } of newRows) queuedRecords.add(record);
    if (newRows.length > 0) void observer.refetch();
  }

  let debounceTimeout: ReturnType<typeof setTimeout> | undefined;
  const unsubscribeFromStore = store.subscribe((state, previousState) => {
    if (state.tables === previousState.tables) return;
    clearTimeout(debounceTimeout);
    debounceTimeout = setTimeout(syncNewEdits, CHANGE_DEBOUNCE_MS);
  });

  // The debounce timer does not fire in a suspended app.
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
    if (!isFocused) syncNewEdits();
  });

  return () => {
    clearTimeout(debounceTimeout);
    unsubscribeFromStore();
    unsubscribeFromFocus();
    stopObserving();
  };
}
