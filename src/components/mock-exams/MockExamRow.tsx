import type { ReactElement } from 'react';

import { RowFigures } from '@/components/questions/RowFigures';
import { ListRow } from '@/components/ui/ListRow';
import { useToday } from '@/hooks/useToday';
import { useTranslator } from '@/hooks/useTranslator';
import { joinDetails } from '@/lib/join-details';
import { getExamNet, getNetChange, sumSections, type ExamComparison } from '@/lib/mock-exams/exam-results';
import { getExamTitle } from '@/services/mock-exams/exam-title';

import { ExamTypeTile } from './ExamTypeTile';
import { NetChangeTag } from './NetChangeTag';

type Props = ExamComparison & { onPress?: () => void };

export function MockExamRow({ exam, previousExam, onPress }: Props): ReactElement {
  const { t, formatDay, formatNumber } = useTranslator();
  const today = useToday();
  const { solved } = sumSections(exam.sections);

  return (
    <ListRow
      title={getExamTitle(t, exam)}
      subtitle={joinDetails([formatDay(exam.date, today), t('common.units.questions', { count: solved })])}
      leading={<ExamTypeTile examType={exam.examType} />}
      trailing={
        <RowFigures value={formatNumber(getExamNet(exam))}>
          <NetChangeTag change={getNetChange(exam, previousExam)} />
        </RowFigures>
      }
      onPress={onPress}
    />
  );
}
