import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { RootNavigator } from '@/components/shell/RootNavigator';
import { SystemBars } from '@/components/shell/SystemBars';
import { OverlayProvider } from '@/components/ui/OverlayProvider';

export { RenderErrorScreen as ErrorBoundary } from '@/components/shell/RenderErrorScreen';

export default function TaneLayout(): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <SystemBars />
        <OverlayProvider>
          <RootNavigator />
        </OverlayProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
