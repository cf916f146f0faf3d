import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/hooks/useStyles';
import { RADII } from '@/theme/metrics';

import { Text } from './Text';

type Props = { number: number };

/** The position of an item in a numbered list. */
export function NumberBadge({ number }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Text variant="control" color="primary" maxFontSizeMultiplier={1.3}>
        {number}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  badge: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
