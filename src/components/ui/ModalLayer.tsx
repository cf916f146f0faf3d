import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createStylesHook } from '@/hooks/useStyles';
import { DURATIONS_MS } from '@/theme/metrics';
import { applyOpacity } from '@/theme/themes';

import { getCoveredViewProps } from './covered-view-props';

type Props = {
  title: string;
  /** True while another layer is above this one. */
  isCovered?: boolean;
  /** Called on Android's back button and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
};

/**
 * The scrim of a sheet or a dialog. It is not React Native's `Modal`, because iOS refuses to present another
 * modal or the share sheet while one is being dismissed.
 */
export function ModalLayer({ title, isCovered = false, onRequestClose, children }: Props): ReactElement {
  const styles = useStyles();
  useAnnouncement(title);
  useEffect(() => Keyboard.dismiss(), []);

  const handleBackPress = useEffectEvent(() => {
    onRequestClose();
    return true;
  });
  useEffect(() => {
    if (isCovered) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isCovered]);

  return (
    <Animated.View
      {...getCoveredViewProps(isCovered)}
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={onRequestClose}
      entering={FadeIn.duration(DURATIONS_MS.fast)}
      exiting={FadeOut.duration(DURATIONS_MS.fast)}
      style={styles.scrim}
    >
      {children}
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: applyOpacity(colors.scrim, 0.62) },
}));
