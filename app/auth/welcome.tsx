import type { ReactElement } from 'react';

import { WelcomeView } from '@/components/auth/WelcomeView';
import { Screen } from '@/components/ui/Screen';

export default function WelcomeRoute(): ReactElement {
  return (
    <Screen>
      <WelcomeView />
    </Screen>
  );
}
