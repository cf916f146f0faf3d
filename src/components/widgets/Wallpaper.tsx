import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SPACE } from '@/theme/metrics';
import { WALLPAPER_COLORS } from '@/theme/widget-theme';

type Props = { children: ReactNode };

export function Wallpaper({ children }: Props): ReactElement {
  return (
    <LinearGradient colors={WALLPAPER_COLORS} start={{ x: 0.3, y: 0 }} end={{ x: 0.7, y: 1 }} style={styles.wallpaper}>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  wallpaper: { alignItems: 'center', gap: SPACE.md, padding: SPACE.md, borderRadius: RADII.sheet },
});
