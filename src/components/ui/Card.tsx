import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStylesHook } from '@/hooks/useStyles';
import { RADII, SPACE } from '@/theme/metrics';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  card: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
