import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useGoBack } from '@/hooks/useGoBack';
import { useTranslator } from '@/hooks/useTranslator';
import type { ExamComparison } from '@/lib/mock-exams/exam-results';

import { MockExamDetail } from './MockExamDetail';

export function MockExamDetailView({ exam, previousExam }: ExamComparison): ReactElement {
  const { t } = useTranslator();
  const goBack = useGoBack();
  const deleteWithUndo = useDeleteWithUndo();

  function deleteExam(): void {
    goBack();
    deleteWithUndo('mockExams', exam.id, t('mockExams.detail.deleted'));
  }

  return (
    <ScreenScroll>
      <MockExamDetail exam={exam} previousExam={previousExam} />
      <Button label={t('mockExams.detail.delete')} icon="trash" variant="danger" onPress={deleteExam} />
    </ScreenScroll>
  );
}
