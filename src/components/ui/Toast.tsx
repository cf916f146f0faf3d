import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ToastOptions } from '@/context/overlay-context';
import { createStylesHook } from '@/hooks/useStyles';
import { DURATIONS_MS, RADII, SIZES, SPACE } from '@/theme/metrics';
import { applyOpacity } from '@/theme/themes';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const MESSAGE_DURATION_MS = 2800;
const ACTION_DURATION_MS = 7000;

type Props = { toast: ToastOptions; onClose: () => void };

/** Shown at the top, where the tab bar, a sheet's buttons and the keyboard cannot hide it. */
export function Toast({ toast, onClose }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { message, tone = 'success', action } = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(
      onClose,
      toast.action || toast.tone === 'danger' ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [toast, onClose]);

  return (
    <View style={[styles.container, !action && styles.passive, { top: insets.top + SPACE.xs }]}>
      <Animated.View role="status" entering={FadeInUp.duration(DURATIONS_MS.fast)} style={styles.toast}>
        <Icon name={tone === 'success' ? 'checkmark-circle' : 'alert-circle'} color={tone} />
        <Text variant="control" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            label={action.label}
            variant="link"
            isCompact
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  container: { position: 'absolute', left: SPACE.lg, right: SPACE.lg, alignItems: 'center', pointerEvents: 'box-none' },
  passive: { pointerEvents: 'none' },
  toast: {
    minHeight: 52,
    maxWidth: SIZES.maxContentWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: applyOpacity(colors.primary, 0.55),
    backgroundColor: colors.primaryContainer,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1, paddingVertical: SPACE.sm },
}));
