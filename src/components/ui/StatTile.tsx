import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/hooks/useStyles';
import { RADII, SPACE } from '@/theme/metrics';
import { applyOpacity } from '@/theme/themes';

import { Text } from './Text';

type Props = { value: string; label: string; isOnHero?: boolean };

/** A number above its label. Tiles in a `Row` share its width equally. */
export function StatTile({ value, label, isOnHero }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={[styles.tile, isOnHero && styles.heroTile]}>
      {/* At most one line per word, so that a long number shrinks instead of breaking. */}
      <Text
        variant="value"
        color={isOnHero ? 'onHero' : 'text'}
        isCentered
        numberOfLines={value.split(' ').length}
        adjustsFontSizeToFit
      >
        {value}
      </Text>
      <Text variant="caption" color={isOnHero ? 'onHero' : 'textSubdued'} isCentered maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.sm,
    borderRadius: RADII.tile,
    backgroundColor: colors.surfaceInset,
  },
  heroTile: { backgroundColor: applyOpacity(colors.scrim, 0.2) },
}));
