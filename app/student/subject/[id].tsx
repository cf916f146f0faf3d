import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MissingSubjectView } from '@/components/subjects/MissingSubjectView';
import { SubjectDetailView } from '@/components/subjects/SubjectDetailView';
import { SubjectMenu } from '@/components/subjects/SubjectMenu';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { Screen } from '@/components/ui/Screen';
import { useSubjectProgress } from '@/hooks/subjects/useSubjectProgress';
import { useTranslator } from '@/hooks/useTranslator';

export default function SubjectRoute(): ReactElement {
  const { t } = useTranslator();
  const { id } = useLocalSearchParams<{ id: string }>();
  const progress = useSubjectProgress().find(({ subject }) => subject.id === id);

  return (
    <Screen>
      <DetailHeader
        title={progress?.subject.name ?? t('common.tabs.subjects')}
        action={progress && <SubjectMenu subject={progress.subject} />}
      />
      {progress ? <SubjectDetailView progress={progress} /> : <MissingSubjectView />}
    </Screen>
  );
}
