import type { ReactElement } from 'react';

import { FirstSyncView } from '@/components/auth/FirstSyncView';
import { Screen } from '@/components/ui/Screen';

export default function FirstSyncRoute(): ReactElement {
  return (
    <Screen>
      <FirstSyncView />
    </Screen>
  );
}
