import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Gradient } from '@/theme/themes';

type Props = { colors: Gradient; borderRadius: number };

/** Fills its parent, behind the siblings that follow it. */
export function GradientFill({ colors, borderRadius }: Props): ReactElement {
  return (
    <LinearGradient
      colors={colors}
      start={{ x: 0, y: 0.3 }}
      end={{ x: 1, y: 0.7 }}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
    />
  );
}
