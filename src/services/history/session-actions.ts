import { deriveSessionEntryId, splitCounts } from '@/lib/history/session-counts';
import { resolveSessionTiming } from '@/lib/history/session-timing';
import type { QuestionCounts } from '@/lib/question-counts';
import type { FieldsOf, FocusSession, QuestionEntry } from '@/lib/records';
import { addOvertime } from '@/lib/timer/overtime';
import type { Services } from '@/services/create-services';
import { selectRecord } from '@/services/storage/record-selectors';
import { isSameTarget } from '@/services/study/last-target';

import type { SessionValues } from './session-schema';
import { selectSessionEntries } from './session-selectors';

type SessionReference = Pick<FocusSession, 'id' | 'subjectId' | 'topicId' | 'localDate'>;

const MANUAL_SESSION_FIELDS = { completedBlocks: 0, state: 'completed', source: 'manual' } as const;

export function updateSessionEntries(
  { store, records }: Services,
  sessionId: string,
  changes: Partial<FieldsOf<'questionEntries'>>,
): void {
  const patches = selectSessionEntries(store.getState(), sessionId).map(({ id }) => ({ ...changes, id }));
  records.updateRecords('questionEntries', patches);
}

function setEntryCounts({ records }: Services, entry: QuestionEntry, counts: QuestionCounts): void {
  const isUnchanged =
    entry.solved === counts.solved && entry.correct === counts.correct && entry.blankCount === counts.blankCount;
  if (counts.solved === 0) records.deleteRecords('questionEntries', [entry.id]);
  else if (!isUnchanged) records.updateRecord('questionEntries', entry.id, counts);
}

/**
 * Makes `counts` the session's total, so saving twice counts once. Entries of other dates keep as much as
 * still fits, and the entry of the session's own date takes the remainder.
 */
export function saveSessionCounts(services: Services, session: SessionReference, counts: QuestionCounts): void {
  const { id: sessionId, subjectId, topicId, localDate: date } = session;
  const derivedId = deriveSessionEntryId(sessionId, date);
  const entries = selectSessionEntries(services.store.getState(), sessionId);
  const mainEntry = entries.find((entry) => entry.date === date || entry.id === derivedId);

  let remainingCounts = counts;
  for (const entry of entries.filter((candidate) => candidate !== mainEntry)) {
    const { share, remainder } = splitCounts(remainingCounts, entry);
    setEntryCounts(services, entry, share);
    remainingCounts = remainder;
  }

  if (mainEntry) {
    setEntryCounts(services, mainEntry, remainingCounts);
  } else if (remainingCounts.solved > 0) {
    const fields = { sessionId, subjectId, topicId, date, ...remainingCounts };
    services.records.saveRecord('questionEntries', derivedId, fields);
  }
}

/** Edits the session `id`, or creates it as a manual one. Its questions follow a change of target or date. */
export function saveFocusSession(services: Services, id: string, values: SessionValues): void {
  const { target, date, counts, note } = values;
  const storedSession = selectRecord(services.store.getState(), 'focusSessions', id);
  const { completedBlocks, state, source } = storedSession ?? MANUAL_SESSION_FIELDS;
  const fields = { ...target, ...resolveSessionTiming(values, storedSession), completedBlocks, state, source, note };

  services.records.saveRecord('focusSessions', id, fields);
  if (storedSession && !isSameTarget(storedSession, target)) updateSessionEntries(services, id, target);
  if (storedSession && storedSession.localDate !== date) updateSessionEntries(services, id, { date });
  saveSessionCounts(services, { ...fields, id }, counts);
}

/** Extends `session` to the current minute. Returns a function that restores its length. */
export function saveOvertime({ records, adapters }: Services, session: FocusSession): () => void {
  const { id, endedAt, workSeconds } = session;
  records.updateRecord('focusSessions', id, addOvertime(session, adapters.clock.getNowMs()));
  return () => records.updateRecord('focusSessions', id, { endedAt, workSeconds });
}

/** Deletes a session with its questions. Returns a function that restores both. */
export function removeFocusSession({ store, records }: Services, sessionId: string): () => void {
  const entryIds = selectSessionEntries(store.getState(), sessionId).map(({ id }) => id);
  records.deleteRecords('questionEntries', entryIds);
  records.deleteRecords('focusSessions', [sessionId]);
  return () => {
    records.restoreRecords('focusSessions', [sessionId]);
    records.restoreRecords('questionEntries', entryIds);
  };
}
