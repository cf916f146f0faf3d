import { useOverlays } from '@/hooks/useOverlays';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import { discardRefusedRow, retryRefusedRow } from '@/services/sync/refused-rows';
import type { QueuedRow } from '@/services/sync/upload-queue';

type RefusedRowActions = {
  retryRows: (rows: readonly QueuedRow[]) => void;
  /** Asks before the local version is dropped. */
  requestDiscard: (row: QueuedRow) => void;
};

/** Each action ends with a call to `syncNow`, since the scheduler reacts only to new edits. */
export function useRefusedRowActions(syncNow: () => void): RefusedRowActions {
  const { store } = useServices();
  const { t } = useTranslator();
  const { showDialog } = useOverlays();

  function discardRow(row: QueuedRow): void {
    discardRefusedRow(store, row);
    syncNow();
  }

  return {
    retryRows(rows) {
      for (const row of rows) retryRefusedRow(store, row);
      syncNow();
    },
    requestDiscard: (row) =>
      showDialog({
        title: t('sync.refused.discardTitle'),
        message: t('sync.refused.discardMessage'),
        actions: [{ label: t('sync.refused.discard'), variant: 'danger', onPress: () => discardRow(row) }],
      }),
  };
}
