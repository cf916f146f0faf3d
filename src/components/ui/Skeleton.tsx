import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { createStylesHook } from '@/hooks/useStyles';
import { useTranslator } from '@/hooks/useTranslator';
import { RADII, SIZES, SPACE } from '@/theme/metrics';

import { Card } from './Card';

const PULSE_DURATION_MS = 800;

type Props = { cardHeights: readonly number[] };

/** Pulsing cards in the shape of the content that is loading. */
export function Skeleton({ cardHeights }: Props): ReactElement {
  const { t } = useTranslator();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={[styles.list, { opacity }]}>
      {cardHeights.map((height, cardIndex) => (
        <Card key={cardIndex} style={[styles.card, { height }]}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.line, { width: '70%' }]} />
            <View style={[styles.line, { width: '45%' }]} />
          </View>
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  list: { gap: SPACE.md },
  card: { flexDirection: 'row', overflow: 'hidden' },
  tile: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.tile,
    backgroundColor: colors.border,
  },
  lines: { flex: 1, gap: SPACE.sm, paddingTop: SPACE.xs },
  line: { height: 13, borderRadius: RADII.pill, backgroundColor: colors.border },
}));
