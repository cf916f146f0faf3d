import type { ReactElement } from 'react';

import { DeskView } from '@/components/timer/DeskView';
import { ThemeContext } from '@/context/appearance-context';
import { THEMES } from '@/theme/themes';

/** Dark in both themes. */
export default function DeskRoute(): ReactElement {
  return (
    <ThemeContext value={THEMES.neon}>
      <DeskView />
    </ThemeContext>
  );
}
