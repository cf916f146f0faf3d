import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { ExamTypeTile } from '@/components/mock-exams/ExamTypeTile';
import { ListCardItem } from '@/components/ui/ListCardItem';
import { useTranslator } from '@/hooks/useTranslator';
import { getExamNet, sumSections } from '@/lib/mock-exams/exam-results';
import type { LogRecord } from '@/lib/questions/log-items';
import type { QuestionEntry } from '@/lib/records';
import { getExamTitle } from '@/services/mock-exams/exam-title';

import { CountsRow } from './CountsRow';
import { EntryRow } from './EntryRow';

type Props = { record: LogRecord; isFirst: boolean; isLast: boolean; onEditEntry: (entry: QuestionEntry) => void };

/** Memoized, so that a counter tap renders only the row that it changed. */
export const LogRecordRow = memo(function LogRecordRow({ record, isFirst, isLast, onEditEntry }: Props): ReactElement {
  const { t } = useTranslator();
  return (
    <ListCardItem isFirst={isFirst} isLast={isLast}>
      {'sections' in record ? (
        <CountsRow
          title={getExamTitle(t, record)}
          leading={<ExamTypeTile examType={record.examType} />}
          counts={sumSections(record.sections)}
          net={getExamNet(record)}
          onPress={() => router.navigate(`/student/mock-exams/${record.id}`)}
        />
      ) : (
        <EntryRow entry={record} onPress={() => onEditEntry(record)} />
      )}
    </ListCardItem>
  );
});
