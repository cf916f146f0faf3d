import type { ReactElement } from 'react';

import { SubjectsHeader } from '@/components/subjects/SubjectsHeader';
import { SubjectsView } from '@/components/subjects/SubjectsView';
import { Screen } from '@/components/ui/Screen';

export default function SubjectsRoute(): ReactElement {
  return (
    <Screen>
      <SubjectsHeader />
      <SubjectsView />
    </Screen>
  );
}
