import { lightFormat } from 'date-fns';

import type { StringKey, Translate } from '@/i18n/translate';
import type { CsvRow } from '@/lib/export/csv';
import { getExamTest } from '@/lib/mock-exams/exam-formats';
import { getExamNet } from '@/lib/mock-exams/exam-results';
import { getWrongCount, type QuestionCounts } from '@/lib/question-counts';
import { compareNewestFirst } from '@/lib/questions/record-order';
import type { StudyTarget } from '@/lib/records';
import type { AccountState } from '@/services/storage/account-state';
import { selectRecord, selectRecords } from '@/services/storage/record-selectors';

export const EXPORT_COLLECTIONS = ['focusSessions', 'questionEntries', 'mockExams'] as const;

export type ExportCollection = (typeof EXPORT_COLLECTIONS)[number];

const COUNT_HEADERS = [
  'common.counts.solved',
  'common.counts.correct',
  'common.counts.wrong',
  'common.counts.blank',
] as const;
const TARGET_HEADERS = ['settings.export.columns.subject', 'settings.export.columns.topic'] as const;

const HEADERS: Record<ExportCollection, readonly StringKey[]> = {
  focusSessions: [
    'settings.export.columns.date',
    ...TARGET_HEADERS,
    'settings.export.columns.minutes',
    'settings.export.columns.start',
    'settings.export.columns.end',
    'settings.export.columns.source',
    'settings.export.columns.note',
  ],
  questionEntries: ['settings.export.columns.date', ...TARGET_HEADERS, ...COUNT_HEADERS],
  mockExams: [
    'settings.export.columns.date',
    'settings.export.columns.examType',
    'settings.export.columns.title',
    'settings.export.columns.section',
    ...COUNT_HEADERS,
    'common.counts.net',
  ],
};

function listCountCells(counts: QuestionCounts): CsvRow {
  return [counts.solved, counts.correct, getWrongCount(counts), counts.blankCount];
}

function listTargetCells(state: AccountState, { subjectId, topicId }: StudyTarget): CsvRow {
  return [selectRecord(state, 'subjects', subjectId)?.name ?? '', selectRecord(state, 'topics', topicId)?.name ?? ''];
}

function listSessionRows(state: AccountState, t: Translate): CsvRow[] {
  const sessions = [...selectRecords(state, 'focusSessions')].sort((left, right) =>
    left.endedAt < right.endedAt ? -1 : 1,
  );
  return sessions.map((session) => [
    session.localDate,
    ...listTargetCells(state, session),
    session.workSeconds / 60,
    lightFormat(session.startedAt, 'HH:mm'),
    lightFormat(session.endedAt, 'HH:mm'),
    t(`settings.export.sources.${session.source}`),
    session.note,
  ]);
}

function listEntryRows(state: AccountState): CsvRow[] {
  const entries = [...selectRecords(state, 'questionEntries')].sort(compareNewestFirst).reverse();
  return entries.map((entry) => [entry.date, ...listTargetCells(state, entry), ...listCountCells(entry)]);
}

function listMockExamRows(state: AccountState, t: Translate): CsvRow[] {
  const exams = [...selectRecords(state, 'mockExams')].sort(compareNewestFirst).reverse();
  return exams.flatMap(({ date, examType, title, sections }) =>
    sections.map((section) => [
      date,
      examType,
      title,
      t(`mockExams.tests.${getExamTest(section).name}`),
      ...listCountCells(section),
      getExamNet({ examType, sections: [section] }),
    ]),
  );
}

const ROW_LISTERS = { focusSessions: listSessionRows, questionEntries: listEntryRows, mockExams: listMockExamRows };

/** Returns the header and then the records of `collection`, oldest first. A mock exam has one row per section. */
export function listExportRows(state: AccountState, collection: ExportCollection, t: Translate): CsvRow[] {
  return [HEADERS[collection].map((key) => t(key)), ...ROW_LISTERS[collection](state, t)];
}
