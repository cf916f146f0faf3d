import type { CollectionName } from '@/lib/records';

import { useOverlays } from './useOverlays';
import { useServices } from './useServices';
import { useTranslator } from './useTranslator';

/** Returns a function that deletes a record and shows `message` with an Undo button. */
export function useDeleteWithUndo(): (collection: CollectionName, id: string, message: string) => void {
  const { records } = useServices();
  const { t } = useTranslator();
  const { showToast } = useOverlays();
  return (collection, id, message) => {
    records.deleteRecords(collection, [id]);
    showToast({
      message,
      action: { label: t('common.undo'), onPress: () => records.restoreRecords(collection, [id]) },
    });
  };
}
