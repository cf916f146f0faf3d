import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { useTranslator } from '@/hooks/useTranslator';
import { joinDetails } from '@/lib/join-details';
import type { ExamComparison } from '@/lib/mock-exams/exam-results';
import { getExamTitle } from '@/services/mock-exams/exam-title';

import { ExamScoreCard } from './ExamScoreCard';
import { TestResultRow } from './TestResultRow';

/** An exam's result as a column of cards; the parent supplies the gap between them. */
export function MockExamDetail({ exam, previousExam }: ExamComparison): ReactElement {
  const { t, formatDay } = useTranslator();
  const today = useToday();

  return (
    <>
      <ExamScoreCard exam={exam} previousExam={previousExam} />
      <SectionTitle title={t('mockExams.detail.tests')} />
      <ListCard>
        {exam.sections.map((section) => (
          <TestResultRow key={section.sectionKey} exam={exam} previousExam={previousExam} section={section} />
        ))}
      </ListCard>
      <Text variant="caption" color="textSubdued" isCentered>
        {previousExam
          ? t('mockExams.detail.comparedWith', {
              exam: joinDetails([getExamTitle(t, previousExam), formatDay(previousExam.date, today)]),
            })
          : t('mockExams.detail.firstExam')}
      </Text>
    </>
  );
}
