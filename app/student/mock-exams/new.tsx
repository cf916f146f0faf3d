import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MockExamForm } from '@/components/mock-exams/MockExamForm';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { Screen } from '@/components/ui/Screen';
import { useTranslator } from '@/hooks/useTranslator';

export default function NewMockExamRoute(): ReactElement {
  const { t } = useTranslator();
  return (
    <Screen>
      <DetailHeader title={t('mockExams.form.addTitle')} />
      <MockExamForm onSaved={(examId) => router.replace(`/student/mock-exams/${examId}`)} />
    </Screen>
  );
}
