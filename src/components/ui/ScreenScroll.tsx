import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useScreenPadding } from '@/hooks/useScreenPadding';
import { KEYBOARD_OFFSET, SPACE } from '@/theme/metrics';

type Props = {
  children: ReactNode;
  isRefreshable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  ref?: Ref<KeyboardAwareScrollViewRef>;
};

/** A screen's scrolling column of cards. */
export function ScreenScroll({ children, isRefreshable, contentStyle, ref }: Props): ReactElement {
  const padding = useScreenPadding();
  const refreshControl = useRefreshControl();
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      // A hardware keyboard can scroll content without controls only if the scroll view takes focus.
      tabIndex={0}
      refreshControl={isRefreshable ? refreshControl : undefined}
      contentContainerStyle={[styles.content, padding, contentStyle]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.md },
});
