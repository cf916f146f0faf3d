import { Portal } from '@gorhom/portal';
import { useIsFocused } from 'expo-router';
import { useId, type ReactElement } from 'react';

import { ThemeContext } from '@/context/appearance-context';
import { useTheme } from '@/hooks/useTheme';

import { SheetPanel, type SheetProps } from './SheetPanel';

/**
 * A bottom sheet that is open while it is mounted and its screen is focused. Its children render in a portal at
 * the root, one frame after the parent, so the state of a text input belongs in a child (as with `FormTextField`).
 */
export function Sheet(props: SheetProps): ReactElement | null {
  // The portal host renders an array, so without a key a sheet would inherit the state of the one that closed below it.
  const key = useId();
  // The portal drops the contexts of the caller, whose theme can differ from the root's.
  const theme = useTheme();
  if (!useIsFocused()) return null;

  return (
    <Portal>
      <ThemeContext key={key} value={theme}>
        <SheetPanel {...props} />
      </ThemeContext>
    </Portal>
  );
}
