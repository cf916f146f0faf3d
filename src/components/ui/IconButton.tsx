import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/hooks/useStyles';
import { RADII, SIZES } from '@/theme/metrics';
import type { ThemeColor } from '@/theme/themes';

import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  /** Read by screen readers; include `badgeCount` in it. */
  label: string;
  onPress: () => void;
  variant?: 'surface' | 'inset' | 'tinted' | 'plain';
  color?: ThemeColor;
  size?: number;
  badgeCount?: number;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color,
  size = SIZES.touchTarget,
  badgeCount = 0,
  isDisabled,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], { width: size, height: size }]}
    >
      <Icon name={icon} color={color ?? (variant === 'tinted' ? 'primary' : 'text')} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <CountBadge count={badgeCount} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  inset: { backgroundColor: colors.surfaceInset, borderWidth: 1, borderColor: colors.border },
  tinted: { backgroundColor: colors.primaryContainer },
  plain: {},
  badge: { position: 'absolute', top: -3, right: -3 },
}));
