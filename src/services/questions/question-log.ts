import { memoizeByIdentity } from '@/lib/memoize';
import { listDayItems, type LogItem, type LogRecord } from '@/lib/questions/log-items';
import type { Subject } from '@/lib/records';
import type { AccountState } from '@/services/storage/account-state';
import { findNewestDates, type DateIndex } from '@/services/storage/date-index';
import { selectSubjects } from '@/services/storage/record-selectors';
import type { Partition } from '@/services/storage/table';

export const LOG_PAGE_DAY_COUNT = 14;

type LogTables = Pick<AccountState['tables'], 'questionEntries' | 'mockExams'>;

/** A null `subjectId` selects every entry and the mock exams, which have no subject. */
type LogQuery = { subjectId: string | null; dayCount: number };

/** Indexes a partition's live records by date, once for each `subjectId` of a query. */
const indexPartition = memoizeByIdentity((partition: Partition<LogRecord>) => {
  const indexesBySubjectId = new Map<string | null, DateIndex<LogRecord>>();
  for (const { record } of Object.values(partition)) {
    if (record.deletedAt !== null) continue;
    for (const subjectId of 'subjectId' in record ? [null, record.subjectId] : [null]) {
      const index: DateIndex<LogRecord> = indexesBySubjectId.get(subjectId) ?? {
        lastDate: '',
        recordsByDate: new Map(),
      };
      index.recordsByDate.set(record.date, [...(index.recordsByDate.get(record.date) ?? []), record]);
      if (record.date > index.lastDate) index.lastDate = record.date;
      indexesBySubjectId.set(subjectId, index);
    }
  }
  return indexesBySubjectId;
});

export function selectLogTables({ tables }: AccountState): LogTables {
  return { questionEntries: tables.questionEntries, mockExams: tables.mockExams };
}

/** Returns the newest `dayCount` days that have records. The cost follows `dayCount`, not the history's length. */
export function readQuestionLog(
  { questionEntries, mockExams }: LogTables,
  { subjectId, dayCount }: LogQuery,
): { items: LogItem[]; hasOlderDays: boolean } {
  // Partitions are in creation order, so the last ones usually hold the newest dates.
  const indexes = [...Object.values(mockExams), ...Object.values(questionEntries)]
    .reverse()
    .map((partition) => indexPartition(partition).get(subjectId))
    .filter((index) => index !== undefined);
  const { dates, readIndexes } = findNewestDates(indexes, dayCount + 1);
  const items = dates.slice(0, dayCount).flatMap((date) =>
    listDayItems(
      date,
      readIndexes.flatMap((index) => index.recordsByDate.get(date) ?? []),
    ),
  );
  return { items, hasOlderDays: dates.length > dayCount };
}

/** Returns a new array of the subjects that have an entry, in display order. */
export function selectLoggedSubjects(state: AccountState): Subject[] {
  const partitionIndexes = Object.values(state.tables.questionEntries).map(indexPartition);
  return selectSubjects(state).filter(({ id }) => partitionIndexes.some((indexes) => indexes.has(id)));
}
