import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { RADII, SIZES } from '@/theme/metrics';
import { applyOpacity, resolveColor, type ThemeColor } from '@/theme/themes';

import { Icon, type IconName } from './Icon';

type Props = { icon: IconName; color?: ThemeColor; size?: number };

export function IconTile({ icon, color = 'primary', size = SIZES.touchTarget }: Props): ReactElement {
  const backgroundColor = applyOpacity(resolveColor(useTheme(), color), 0.14);
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.tile },
});
