import type { CollectionName, RecordOf } from '@/lib/records';
import { selectRecord } from '@/services/storage/record-selectors';

import { useAccountState } from './useAccountState';

/** Also returns a deleted record; check `deletedAt` where that matters. */
export function useRecord<Name extends CollectionName>(
  collection: Name,
  id: string | null,
): RecordOf<Name> | undefined {
  return useAccountState((state) => selectRecord(state, collection, id));
}
