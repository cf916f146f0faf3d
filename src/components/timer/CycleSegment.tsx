import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useCountdownValue } from '@/hooks/timer/useCountdownValue';
import { createStylesHook } from '@/hooks/useStyles';
import type { Countdown } from '@/lib/timer/countdown';
import { RADII } from '@/theme/metrics';
import { applyOpacity } from '@/theme/themes';

const SEGMENT_HEIGHT = 8;

type Props = {
  isCompleted: boolean;
  /** Set only for the segment of the active block. */
  block: Countdown | null;
};

export function CycleSegment({ isCompleted, block }: Props): ReactElement {
  const styles = useStyles();
  const percent = useCountdownValue(block, (elapsedSeconds) =>
    block ? Math.floor((100 * elapsedSeconds * 1000) / block.durationMs) : 100,
  );

  return (
    <View style={styles.track}>
      {(isCompleted || block !== null) && <View style={[styles.fill, { width: `${percent}%` }]} />}
    </View>
  );
}

const useStyles = createStylesHook(({ gradients }) => ({
  track: {
    width: 30,
    flexShrink: 1,
    height: SEGMENT_HEIGHT,
    borderRadius: RADII.pill,
    backgroundColor: applyOpacity(gradients.minutes[1], 0.18),
  },
  fill: {
    minWidth: SEGMENT_HEIGHT,
    height: SEGMENT_HEIGHT,
    borderRadius: RADII.pill,
    backgroundColor: gradients.minutes[1],
  },
}));
