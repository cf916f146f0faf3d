import { sumEntryCounts } from '@/lib/history/session-counts';
import type { LocalDate } from '@/lib/local-date';
import { memoizeByIdentity } from '@/lib/memoize';
import type { QuestionCounts } from '@/lib/question-counts';
import type { FocusSession, QuestionEntry } from '@/lib/records';
import type { AccountState } from '@/services/storage/account-state';
import { findNewestDates, type DateIndex } from '@/services/storage/date-index';
import type { Partition, Table } from '@/services/storage/table';

function groupLiveRecords<Item extends FocusSession | QuestionEntry>(
  partition: Partition<Item>,
  getKey: (record: Item) => string | null,
): Map<string, Item[]> {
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

const indexSessions = memoizeByIdentity((partition: Partition<FocusSession>): DateIndex<FocusSession> => {
  const recordsByDate = groupLiveRecords(partition, (session) => session.localDate);
  return { recordsByDate, lastDate: [...recordsByDate.keys()].sort().at(-1) ?? '' };
});

const listSessionIndexes = memoizeByIdentity((table: Table<FocusSession>) =>
  Object.values(table).map(indexSessions).reverse(),
);

const listEntryIndexes = memoizeByIdentity((table: Table<QuestionEntry>) =>
  Object.values(table).map(groupEntriesBySessionId),
);

function listSessionsOn(indexes: DateIndex<FocusSession>[], date: LocalDate): FocusSession[] {
  return indexes
    .filter(({ lastDate }) => lastDate >= date)
    .flatMap(({ recordsByDate }) => recordsByDate.get(date) ?? [])
    .sort((left, right) => (left.endedAt < right.endedAt ? 1 : -1));
}

/** Returns a new array of the entries of a session or a running block: one per date on which it counted questions. */
export function selectSessionEntries(state: AccountState, sessionId: string): QuestionEntry[] {
  return listEntryIndexes(state.tables.questionEntries)
    .filter((index) => index.has(sessionId))
    .flatMap((index) => index.get(sessionId) ?? []);
}

export function selectSessionCounts(state: AccountState, sessionId: string): QuestionCounts {
  return sumEntryCounts(selectSessionEntries(state, sessionId));
}

/** Returns a new array of the sessions that count toward `date`, newest first. */
export function selectSessionsOn(state: AccountState, date: LocalDate): FocusSession[] {
  return listSessionsOn(listSessionIndexes(state.tables.focusSessions), date);
}

/** A date heads the sessions that follow it. */
export type TimelineItem = LocalDate | FocusSession;

/** Returns a new array of the latest `dayCount` dates that have sessions, each followed by its sessions. */
export function selectTimeline(state: AccountState, dayCount: number): TimelineItem[] {
  const { dates, readIndexes } = findNewestDates(listSessionIndexes(state.tables.focusSessions), dayCount);
  return dates.flatMap((date) => [date, ...listSessionsOn(readIndexes, date)]);
}
