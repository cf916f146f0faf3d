import type { LocalDate } from '@/lib/local-date';
import type { QuestionCounts } from '@/lib/question-counts';
import type { MockExam, QuestionEntry } from '@/lib/records';
import { sumTotals, toStudyActivity } from '@/lib/study-totals';

import { compareNewestFirst } from './record-order';

export type LogRecord = QuestionEntry | MockExam;

export type LogItem =
  | { kind: 'day'; key: string; date: LocalDate; totals: QuestionCounts }
  | { kind: 'record'; key: string; record: LogRecord; isFirst: boolean; isLast: boolean };

/** Returns the list items of one day: a header with its totals, then `records`, newest first. */
export function listDayItems(date: LocalDate, records: readonly LogRecord[]): LogItem[] {
  const recordItems = [...records].sort(compareNewestFirst).map((record, recordIndex): LogItem => ({
    kind: 'record',
    key: record.id,
    record,
    isFirst: recordIndex === 0,
    isLast: recordIndex === records.length - 1,
  }));
  return [{ kind: 'day', key: date, date, totals: sumTotals(records.map(toStudyActivity)) }, ...recordItems];
}
