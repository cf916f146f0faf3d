import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { createStylesHook } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { RADII, SIZES, SPACE } from '@/theme/metrics';
import { applyOpacity, type ColorName } from '@/theme/themes';

import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  surface: 'primary',
  danger: 'danger',
  plain: 'textSubdued',
  link: 'primary',
} satisfies Record<string, ColorName>;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  /** A 44-point pill, for headers and rows. */
  isCompact?: boolean;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  isCompact,
  icon,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel,
  style,
}: Props): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const color = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, isCompact && styles.compact, styles[variant], style]}
    >
      {variant === 'primary' && (
        <GradientFill colors={theme.gradients.button} borderRadius={isCompact ? RADII.pill : RADII.control} />
      )}
      {isLoading && <ActivityIndicator aria-hidden color={theme.colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={isCompact ? 17 : 20} color={color} />}
      <Text variant={isCompact ? 'control' : 'button'} color={color} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADII.control,
  },
  compact: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, gap: 6, borderRadius: RADII.pill },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.primaryContainer },
  surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  danger: { backgroundColor: colors.surface, borderWidth: 1.5, borderColor: applyOpacity(colors.danger, 0.4) },
  plain: { minHeight: SIZES.touchTarget },
  link: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACE.xs },
}));
