import { applyOutcome, ZERO_COUNTS, type AnswerOutcome, type QuestionCounts } from '@/lib/question-counts';
import type { FieldsOf, QuestionEntry } from '@/lib/records';
import type { Services } from '@/services/create-services';
import { QUESTION_COUNT_RANGE } from '@/services/forms/question-count-schema';
import type { AccountState } from '@/services/storage/account-state';
import { readLocalValue, type LocalValue } from '@/services/storage/local-value';
import { selectRecord } from '@/services/storage/record-selectors';

/** A counter's taps, oldest first. They describe the entry only while its `updatedAt` equals `entryUpdatedAt`. */
type TapHistory = { activeEntryId: string | null; entryUpdatedAt?: string; outcomes: readonly AnswerOutcome[] };

export type AnswerCounter = LocalValue<TapHistory>;

export type EntryIdentity = Omit<FieldsOf<'questionEntries'>, keyof QuestionCounts> & { id: string };

/** `sequence` is set for a widget event. */
export type Answer = { outcome: AnswerOutcome; sequence?: number };

export function defineCounter(name: string): AnswerCounter {
  return { name, initialValue: { activeEntryId: null, outcomes: [] } };
}

export function isEntryFull({ solved }: QuestionCounts): boolean {
  return solved >= QUESTION_COUNT_RANGE.max;
}

/** Returns zero counts for an entry that does not exist or was deleted. */
export function selectEntryCounts(state: AccountState, entryId: string | null): QuestionCounts {
  const entry = selectRecord(state, 'questionEntries', entryId);
  if (entry?.deletedAt !== null) return ZERO_COUNTS;
  return { solved: entry.solved, correct: entry.correct, blankCount: entry.blankCount };
}

/** Returns the entry that `counter` last wrote, unless it was edited or deleted since, on any device. */
export function selectCountedEntry(state: AccountState, counter: AnswerCounter): QuestionEntry | undefined {
  const { activeEntryId, entryUpdatedAt } = readLocalValue(state.values, counter);
  const entry = selectRecord(state, 'questionEntries', activeEntryId);
  return entry?.deletedAt === null && entry.updatedAt === entryUpdatedAt ? entry : undefined;
}

function saveTapHistory({ store }: Services, counter: AnswerCounter, entryId: string, outcomes: AnswerOutcome[]): void {
  const entryUpdatedAt = selectRecord(store.getState(), 'questionEntries', entryId)?.updatedAt;
  store.setValue(counter, { activeEntryId: entryId, entryUpdatedAt, outcomes });
}

/** Adds one answer to the entry `id`, creating it if needed. The caller checks that the entry is not full. */
export function addAnswer(
  services: Services,
  counter: AnswerCounter,
  { id, ...fields }: EntryIdentity,
  { outcome, sequence }: Answer,
): void {
  const { store, records } = services;
  const state = store.getState();
  const previousOutcomes = selectCountedEntry(state, counter)?.id === id ? store.getValue(counter).outcomes : [];
  const counts = applyOutcome(selectEntryCounts(state, id), outcome, 1);
  const metadata = sequence === undefined ? undefined : { lastEventSequence: sequence };
  records.saveRecord('questionEntries', id, { ...fields, ...counts }, metadata);
  saveTapHistory(services, counter, id, [...previousOutcomes, outcome]);
}

/** Removes the last answer that `counter` added, and deletes the entry if that empties it. */
export function removeLastAnswer(services: Services, counter: AnswerCounter): void {
  const { store, records } = services;
  const entry = selectCountedEntry(store.getState(), counter);
  const { outcomes } = store.getValue(counter);
  const lastOutcome = outcomes.at(-1);
  if (!entry || !lastOutcome) return;

  const counts = applyOutcome(entry, lastOutcome, -1);
  records.updateRecord('questionEntries', entry.id, counts);
  if (counts.solved === 0) records.deleteRecords('questionEntries', [entry.id]);
  saveTapHistory(services, counter, entry.id, outcomes.slice(0, -1));
}
