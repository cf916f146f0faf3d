import { toLocalDate } from '@/lib/local-date';
import type { AnswerOutcome } from '@/lib/question-counts';
import type { Services } from '@/services/create-services';
import type { AccountState } from '@/services/storage/account-state';
import { selectRecord } from '@/services/storage/record-selectors';

import {
  addAnswer,
  defineCounter,
  isEntryFull,
  removeLastAnswer,
  selectCountedEntry,
  selectEntryCounts,
  type EntryIdentity,
} from './answer-counter';

const BLOCK_COUNTER = defineCounter('blockCounter');

/**
 * Adds one answer to a work block's entry, which keeps the date of its first tap.
 * Returns false, and counts nothing, when the entry is full.
 */
export function countBlockAnswer(
  services: Services,
  { id, sessionId, subjectId, topicId }: Omit<EntryIdentity, 'date'>,
  outcome: AnswerOutcome,
): boolean {
  const state = services.store.getState();
  if (isEntryFull(selectEntryCounts(state, id))) return false;
  const date = selectRecord(state, 'questionEntries', id)?.date ?? toLocalDate(services.adapters.clock.getNowMs());
  addAnswer(services, BLOCK_COUNTER, { id, sessionId, subjectId, topicId, date }, { outcome });
  return true;
}

export function canUndoBlockAnswer(state: AccountState, entryId: string): boolean {
  return selectCountedEntry(state, BLOCK_COUNTER)?.id === entryId;
}

export function undoBlockAnswer(services: Services, entryId: string): void {
  if (canUndoBlockAnswer(services.store.getState(), entryId)) removeLastAnswer(services, BLOCK_COUNTER);
}
