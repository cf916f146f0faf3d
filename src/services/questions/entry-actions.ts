import type { Services } from '@/services/create-services';
import { selectRecord } from '@/services/storage/record-selectors';
import { setLastTarget } from '@/services/study/last-target';

import type { EntryValues } from './entry-schema';

/** Creates or edits the entry `id`. An edit keeps its session; a new entry's target becomes the last target. */
export function saveQuestionEntry(
  { store, records }: Services,
  id: string,
  { target, counts, date }: EntryValues,
): void {
  const storedEntry = selectRecord(store.getState(), 'questionEntries', id);
  records.saveRecord('questionEntries', id, { ...target, ...counts, date, sessionId: storedEntry?.sessionId ?? null });
  if (!storedEntry) setLastTarget(store, target);
}
