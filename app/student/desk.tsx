import type { ReactElement } from 'react';

import { DeskTheme } from '@/components/timer/DeskTheme';
import { DeskView } from '@/components/timer/DeskView';

export default function DeskRoute(): ReactElement {
  return (
    <DeskTheme>
      <DeskView />
    </DeskTheme>
  );
}
