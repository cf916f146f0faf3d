import type { ReactElement } from 'react';

import { SetupView } from '@/components/setup/SetupView';
import { Screen } from '@/components/ui/Screen';

export default function SetupRoute(): ReactElement {
  return (
    <Screen>
      <SetupView />
    </Screen>
  );
}
