import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MockExamDetailView } from '@/components/mock-exams/MockExamDetailView';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useRouteExam } from '@/hooks/mock-exams/useRouteExam';
import { useTranslator } from '@/hooks/useTranslator';

export default function MockExamRoute(): ReactElement {
  const { t } = useTranslator();
  const comparison = useRouteExam();
  if (!comparison) return <NotFoundScreen />;

  const editPath = `/student/mock-exams/${comparison.exam.id}/edit`;
  return (
    <Screen>
      <DetailHeader
        title={t('mockExams.detail.title')}
        action={<IconButton icon="pencil" label={t('common.edit')} onPress={() => router.navigate(editPath)} />}
      />
      <MockExamDetailView {...comparison} />
    </Screen>
  );
}
