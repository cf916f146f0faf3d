import { PortalProvider } from '@gorhom/portal';
import type { ReactElement, ReactNode } from 'react';

import { ThemeContext } from '@/context/appearance-context';
import { THEMES } from '@/theme/themes';

type Props = { children: ReactNode };

/** Dark in both themes. It hosts the sheets of `children` itself, since the root portal would reset their theme. */
export function DeskTheme({ children }: Props): ReactElement {
  return (
    <ThemeContext value={THEMES.neon}>
      <PortalProvider>{children}</PortalProvider>
    </ThemeContext>
  );
}
