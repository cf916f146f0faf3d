import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '@/theme/metrics';

type Props = ViewProps & { gap?: number };

/** Lays its children out side by side, centered vertically. */
export function Row({ gap = SPACE.sm, style, ...props }: Props): ReactElement {
  return <View style={[styles.row, { gap }, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
