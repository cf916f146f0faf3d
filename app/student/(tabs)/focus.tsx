import type { ReactElement } from 'react';

import { FocusHeader } from '@/components/timer/FocusHeader';
import { FocusView } from '@/components/timer/FocusView';
import { Screen } from '@/components/ui/Screen';

export default function FocusRoute(): ReactElement {
  return (
    <Screen>
      <FocusHeader />
      <FocusView />
    </Screen>
  );
}
