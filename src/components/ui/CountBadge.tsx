import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/hooks/useStyles';
import { RADII } from '@/theme/metrics';

import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

type Props = { count: number };

export function CountBadge({ count }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.badge}>
      <Text variant="micro" color="onPrimary" numberOfLines={1}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  badge: {
    minWidth: 19,
    minHeight: 19,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: RADII.pill,
    backgroundColor: colors.minutes,
  },
}));
