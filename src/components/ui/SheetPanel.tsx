import BottomSheet from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { InsideSheetContext } from '@/context/overlay-context';
import { useDiscardDialog } from '@/hooks/useDiscardDialog';
import { useIsTopSheet } from '@/hooks/useIsTopSheet';
import { useScreenPadding } from '@/hooks/useScreenPadding';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACE } from '@/theme/metrics';

import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';
import { Row } from './Row';
import { SheetBackground } from './SheetBackground';
import { SheetHandle } from './SheetHandle';
import { SheetScroll } from './SheetScroll';
import { Text } from './Text';

const FULL_HEIGHT = ['100%'];
const ANIMATION_CONFIG = { duration: 260 };

export type SheetProps = {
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

/** What a `Sheet` renders in the portal. */
export function SheetPanel({
  title,
  header,
  onClose,
  hasUnsavedChanges,
  isFullHeight,
  hasOwnScrollView,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslator();
  const insets = useSafeAreaInsets();
  const { paddingHorizontal } = useScreenPadding();
  const confirmDiscard = useDiscardDialog();
  const isTopSheet = useIsTopSheet();

  function requestClose(): void {
    if (hasUnsavedChanges) confirmDiscard(onClose);
    else onClose();
  }

  const content = (
    <View
      style={[styles.content, hasOwnScrollView && styles.fixedContent, { paddingBottom: insets.bottom + SPACE.lg }]}
    >
      {header ?? (
        <Row>
          <Text variant="heading" role="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" variant="inset" label={t('common.close')} onPress={requestClose} />
        </Row>
      )}
      <InsideSheetContext value>{children}</InsideSheetContext>
    </View>
  );

  return (
    <ModalLayer title={title} isCovered={!isTopSheet} onRequestClose={requestClose}>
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
        enableBlurKeyboardOnGesture
        keyboardBlurBehavior="restore"
        topInset={insets.top + SPACE.lg}
        onClose={onClose}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        style={{ marginHorizontal: paddingHorizontal - SPACE.lg }}
      >
        {hasOwnScrollView ? content : <SheetScroll>{content}</SheetScroll>}
      </BottomSheet>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md, paddingHorizontal: SPACE.xl },
  fixedContent: { flex: 1 },
  title: { flex: 1 },
});
