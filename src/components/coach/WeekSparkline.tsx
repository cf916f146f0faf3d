import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/hooks/useStyles';
import { RADII } from '@/theme/metrics';

const MAX_BAR_HEIGHT = 34;
const MIN_BAR_HEIGHT = 4;
/** The lowest top of the scale, so that a light week does not look like a full one. */
const MIN_SCALE_MINUTES = 180;

type Props = { dailyMinutes: readonly number[] };

/** Decorative: the text beside it states the week's total. */
export function WeekSparkline({ dailyMinutes }: Props): ReactElement {
  const styles = useStyles();
  const heightPerMinute = (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) / Math.max(MIN_SCALE_MINUTES, ...dailyMinutes);

  return (
    <View aria-hidden style={styles.chart}>
      {dailyMinutes.map((minutes, dayIndex) => (
        <View
          key={dayIndex}
          style={[styles.bar, minutes === 0 && styles.emptyBar, { height: MIN_BAR_HEIGHT + minutes * heightPerMinute }]}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chart: { height: MAX_BAR_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { width: 6, borderRadius: RADII.pill, backgroundColor: colors.primary },
  emptyBar: { backgroundColor: colors.border },
}));
