import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LinkedStudentView } from '@/components/coach/LinkedStudentView';
import { UnlinkedStudentView } from '@/components/coach/UnlinkedStudentView';
import { UnlinkStudentButton } from '@/components/coach/UnlinkStudentButton';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { Screen } from '@/components/ui/Screen';
import { useLinkedStudent } from '@/hooks/coach/useLinkedStudent';
import { useTranslator } from '@/hooks/useTranslator';

export default function LinkedStudentRoute(): ReactElement {
  const { t } = useTranslator();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useLinkedStudent(id);
  const student = query.data;

  return (
    <Screen>
      <DetailHeader
        title={student?.displayName ?? t('coach.detail.title')}
        action={student && <UnlinkStudentButton student={student} />}
      />
      {student === null ? <UnlinkedStudentView /> : <LinkedStudentView key={id} studentId={id} query={query} />}
    </Screen>
  );
}
