import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { TextInput, View, type LayoutChangeEvent, type NativeScrollEvent } from 'react-native';

import { KEYBOARD_OFFSET } from '@/theme/metrics';

type Props = { children: ReactNode };

/** A sheet too tall to rise above the keyboard shrinks instead. This then scrolls its focused field back into view. */
export function SheetScroll({ children }: Props): ReactElement {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);

  const recordScrollOffset = useCallback(({ nativeEvent }: { nativeEvent: NativeScrollEvent }) => {
    scrollOffsetRef.current = nativeEvent.contentOffset.y;
  }, []);

  function scrollToFocusedInput({ nativeEvent: { layout: viewport } }: LayoutChangeEvent): void {
    if (!contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const targetOffset = Math.min(top, top + height + KEYBOARD_OFFSET - viewport.height);
      if (targetOffset > scrollOffsetRef.current) scrollViewRef.current?.scrollTo({ y: targetOffset, animated: false });
    });
  }

  return (
    <BottomSheetScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onScroll={recordScrollOffset}
      onLayout={scrollToFocusedInput}
    >
      <View ref={contentRef}>{children}</View>
    </BottomSheetScrollView>
  );
}
