import type { ReactElement } from 'react';

import { TodayHeader } from '@/components/home/TodayHeader';
import { TodayView } from '@/components/home/TodayView';
import { Screen } from '@/components/ui/Screen';

export default function TodayRoute(): ReactElement {
  return (
    <Screen>
      <TodayHeader />
      <TodayView />
    </Screen>
  );
}
