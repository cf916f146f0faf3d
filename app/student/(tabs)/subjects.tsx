import type { ReactElement } from 'react';

import { SubjectsHeader } from '@/components/subjects/SubjectsHeader';
import { SubjectListView } from '@/components/subjects/SubjectListView';
import { Screen } from '@/components/ui/Screen';

export default function SubjectsRoute(): ReactElement {
  return (
    <Screen>
      <SubjectsHeader />
      <SubjectListView />
    </Screen>
  );
}
