import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { useScreenPadding } from '@/hooks/useScreenPadding';
import { SPACE } from '@/theme/metrics';

type Props = { children: ReactNode };

/** Keeps a screen's main buttons below its scrolling content, above the keyboard. */
export function ScreenFooter({ children }: Props): ReactElement {
  const padding = useScreenPadding();
  return (
    <KeyboardStickyView offset={{ opened: padding.paddingBottom - SPACE.sm }} style={[styles.footer, padding]}>
      {children}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACE.xs, paddingTop: SPACE.sm },
});
