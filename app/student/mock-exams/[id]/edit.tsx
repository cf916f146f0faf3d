import type { ReactElement } from 'react';

import { MockExamForm } from '@/components/mock-exams/MockExamForm';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { Screen } from '@/components/ui/Screen';
import { useRouteExam } from '@/hooks/mock-exams/useRouteExam';
import { useGoBack } from '@/hooks/useGoBack';
import { useTranslator } from '@/hooks/useTranslator';

export default function EditMockExamRoute(): ReactElement {
  const { t } = useTranslator();
  const goBack = useGoBack();
  const comparison = useRouteExam();
  if (!comparison) return <NotFoundScreen />;

  return (
    <Screen>
      <DetailHeader title={t('mockExams.form.editTitle')} />
      <MockExamForm exam={comparison.exam} onSaved={goBack} />
    </Screen>
  );
}
