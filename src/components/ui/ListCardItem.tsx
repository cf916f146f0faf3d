import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/hooks/useStyles';
import { RADII, SPACE } from '@/theme/metrics';

import { Divider } from './Divider';

type Props = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One item of a virtualized list. Consecutive items look like one `ListCard`. */
export function ListCardItem({ isFirst, isLast, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst ? styles.first : styles.following, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  item: {
    paddingHorizontal: SPACE.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { paddingTop: SPACE.xs, borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  // Overlaps the previous item by 1 point, since FlashList's rounded offsets can leave a gap between items.
  following: { marginTop: -1, paddingTop: 1 },
  last: {
    paddingBottom: SPACE.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
