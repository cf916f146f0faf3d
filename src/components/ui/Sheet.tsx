import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { InsideSheetContext } from '@/context/overlay-context';
import { useDiscardDialog } from '@/hooks/useDiscardDialog';
import { useScreenPadding } from '@/hooks/useScreenPadding';
import { createStylesHook } from '@/hooks/useStyles';
import { useTranslator } from '@/hooks/useTranslator';
import { DURATIONS_MS, SPACE } from '@/theme/metrics';
import { applyOpacity } from '@/theme/themes';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { SheetBackground } from './SheetBackground';
import { SheetHandle } from './SheetHandle';
import { Text } from './Text';

const FULL_HEIGHT = ['100%'];
const ANIMATION_CONFIG = { duration: 260 };

type Props = {
  title: string;
  /** Replaces the title row; `title` still names the sheet for screen readers. */
  header?: ReactNode;
  /** Called when the user dismisses the sheet. The parent then unmounts it. */
  onClose: () => void;
  /** Makes dismissal ask first. */
  hasUnsavedChanges?: boolean;
  /** For content whose height changes while typing, such as search results. */
  isFullHeight?: boolean;
  /** For a full-height sheet whose `children` hold a virtualized list, which must not be nested in a scroll view. */
  hasOwnScrollView?: boolean;
  children: ReactNode;
};

/**
 * A bottom sheet that is open while mounted. Its children render in a portal at the root, one frame after
 * the parent, so the state of a text input belongs in a child (as with `FormTextField`), not in the parent.
 */
export function Sheet({
  title,
  header,
  onClose,
  hasUnsavedChanges,
  isFullHeight,
  hasOwnScrollView,
  children,
}: Props): ReactElement {
  const { t } = useTranslator();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { paddingHorizontal } = useScreenPadding();
  const confirmDiscard = useDiscardDialog();

  function requestClose(): void {
    if (hasUnsavedChanges) confirmDiscard(onClose);
    else onClose();
  }

  // Subscribed once, so that the sheet that opened last is the first to receive Android's back button.
  const handleBackPress = useEffectEvent(() => {
    requestClose();
    return true;
  });
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  const contentStyle = {
    gap: SPACE.md,
    paddingHorizontal: paddingHorizontal + SPACE.xs,
    paddingBottom: insets.bottom + SPACE.lg,
  };
  const content = (
    <>
      {header ?? (
        <Row>
          <Text variant="heading" role="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" variant="inset" label={t('common.close')} onPress={requestClose} />
        </Row>
      )}
      <InsideSheetContext value>{children}</InsideSheetContext>
    </>
  );

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={requestClose}
        entering={FadeIn.duration(DURATIONS_MS.fast)}
        style={styles.overlay}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={requestClose} style={StyleSheet.absoluteFill} />
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          animationConfigs={ANIMATION_CONFIG}
          snapPoints={isFullHeight ? FULL_HEIGHT : undefined}
          enableDynamicSizing={!isFullHeight}
          enablePanDownToClose={!hasUnsavedChanges}
          enableContentPanningGesture={false}
          keyboardBlurBehavior="restore"
          topInset={insets.top + SPACE.lg}
          onClose={onClose}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
        >
          {hasOwnScrollView ? (
            <View style={[styles.fixedContent, contentStyle]}>{content}</View>
          ) : (
            <BottomSheetScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyle}>
              {content}
            </BottomSheetScrollView>
          )}
        </BottomSheet>
      </Animated.View>
    </Portal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  overlay: { ...StyleSheet.absoluteFill, backgroundColor: applyOpacity(colors.scrim, 0.62) },
  fixedContent: { flex: 1 },
  title: { flex: 1 },
}));
