import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStylesHook } from '@/hooks/useStyles';
import { DURATIONS_MS, RADII } from '@/theme/metrics';

import { ListRow } from './ListRow';

const THUMB_TRAVEL = 20;

type Props = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the switch, so that it is one large target and one screen reader stop. */
export function SwitchRow({ value, onChange, ...rowProps }: Props): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: DURATIONS_MS.fast }) }],
  }));

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View style={[styles.thumb, thumbPosition]} />
        </View>
      }
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { width: 50, padding: 3, borderRadius: RADII.pill, backgroundColor: colors.outline },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: RADII.pill, backgroundColor: colors.surface },
}));
