import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { RADII, SPACE } from '@/theme/metrics';
import { applyOpacity, type ColorName } from '@/theme/themes';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Props = { label: string; color: ColorName; icon?: IconName };

/** A small tinted status label. In a column, wrap it in a row so that it keeps its own width. */
export function Tag({ label, color, icon }: Props): ReactElement {
  const { colors, isDark } = useTheme();
  const tintOpacity = isDark || color === 'onHero' ? 0.15 : 0.08;
  return (
    <View style={[styles.tag, { backgroundColor: applyOpacity(colors[color], tintOpacity) }]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="tag" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: RADII.tile,
  },
  label: { flexShrink: 1 },
});
