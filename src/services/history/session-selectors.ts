import { sumEntryCounts } from '@/lib/history/session-counts';
import type { LocalDate } from '@/lib/local-date';
import { memoizeByIdentity } from '@/lib/memoize';
import type { QuestionCounts } from '@/lib/question-counts';
import type { FocusSession, QuestionEntry } from '@/lib/records';
import type { TotalsByKey } from '@/lib/study-totals';
import type { AccountState } from '@/services/storage/account-state';
import type { Partition } from '@/services/storage/table';
import { selectStudyHistory } from '@/services/storage/totals-selectors';

function groupLiveRecords<Item extends FocusSession | QuestionEntry>(
  partition: Partition<Item>,
  getKey: (record: Item) => string | null,
): ReadonlyMap<string, readonly Item[]> {
  const recordsByKey = new Map<string, Item[]>();
  for (const { record } of Object.values(partition)) {
    const key = getKey(record);
    if (key !== null && record.deletedAt === null) recordsByKey.set(key, [...(recordsByKey.get(key) ?? []), record]);
  }
  return recordsByKey;
}

const groupEntriesBySessionId = memoizeByIdentity((partition: Partition<QuestionEntry>) =>
  groupLiveRecords(partition, (entry) => entry.sessionId),
);

const groupSessionsByDate = memoizeByIdentity((partition: Partition<FocusSession>) =>
  groupLiveRecords(partition, (session) => session.localDate),
);

/** Returns a new array of the entries of a session or a running block: one per date on which it counted questions. */
export function selectSessionEntries(state: AccountState, sessionId: string): QuestionEntry[] {
  return Object.values(state.tables.questionEntries).flatMap(
    (partition) => groupEntriesBySessionId(partition).get(sessionId) ?? [],
  );
}

export function selectSessionCounts(state: AccountState, sessionId: string): QuestionCounts {
  return sumEntryCounts(selectSessionEntries(state, sessionId));
}

/** Returns a new array of the sessions that count toward `date`, newest first. */
export function selectSessionsOn(state: AccountState, date: LocalDate): FocusSession[] {
  return Object.values(state.tables.focusSessions)
    .flatMap((partition) => groupSessionsByDate(partition).get(date) ?? [])
    .sort((left, right) => (left.endedAt < right.endedAt ? 1 : -1));
}

const listSessionDates = memoizeByIdentity((totalsByDate: TotalsByKey) =>
  [...totalsByDate]
    .filter(([, totals]) => totals.sessionCount > 0)
    .map(([date]) => date)
    .sort()
    .reverse(),
);

/** A date heads the sessions that follow it. */
export type TimelineItem = LocalDate | FocusSession;

/** Returns a new array of the latest `dayCount` dates that have sessions, each followed by its sessions. */
export function selectTimeline(state: AccountState, dayCount: number): TimelineItem[] {
  return listSessionDates(selectStudyHistory(state).totalsByDate)
    .slice(0, dayCount)
    .flatMap((date) => [date, ...selectSessionsOn(state, date)]);
}
