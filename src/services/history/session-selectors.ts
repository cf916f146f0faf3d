import { memoizeByIdentity } from '@/lib/memoize';
import type { QuestionEntry } from '@/lib/records';
import type { AccountState } from '@/services/storage/account-state';
import type { Partition } from '@/services/storage/table';

const groupEntriesBySessionId = memoizeByIdentity((partition: Partition<QuestionEntry>) => {
  const entriesBySessionId = new Map<string, QuestionEntry[]>();
  for (const { record } of Object.values(partition)) {
    if (record.sessionId === null || record.deletedAt !== null) continue;
    entriesBySessionId.set(record.sessionId, [...(entriesBySessionId.get(record.sessionId) ?? []), record]);
  }
  return entriesBySessionId;
});

/** Returns a new array of the entries of a session or a running block: one per date on which it counted questions. */
export function selectSessionEntries(state: AccountState, sessionId: string): QuestionEntry[] {
  return Object.values(state.tables.questionEntries).flatMap(
    (partition) => groupEntriesBySessionId(partition).get(sessionId) ?? [],
  );
}
