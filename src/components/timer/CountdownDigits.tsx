import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useCountdownValue } from '@/hooks/timer/useCountdownValue';
import { useTimerState } from '@/hooks/timer/useTimerState';
import { useProfile } from '@/hooks/useProfile';
import { useTranslator } from '@/hooks/useTranslator';
import { formatClockDigits } from '@/lib/timer/countdown';
import { getPhaseDurationMs } from '@/lib/timer/timer-cycle';
import { getCurrentKind } from '@/lib/timer/timer-state';
import type { ColorName } from '@/theme/themes';

type Props = {
  /** For `MM:SS`. With hours the digits shrink to cover the same area. */
  fontSize: number;
  color?: ColorName;
  /** Puts each pair of digits on its own line. */
  isStacked?: boolean;
};

const HOURS_FONT_SCALE = 0.68;

/** The remaining time, or a stopwatch's elapsed time. It is the only text that re-renders on a tick. */
export function CountdownDigits({ fontSize, color, isStacked }: Props): ReactElement {
  const { t, formatDuration } = useTranslator();
  const state = useTimerState();
  const settings = useProfile();
  const kind = getCurrentKind(state);
  const durationSeconds = (state.phase?.durationMs ?? getPhaseDurationMs(kind, settings)) / 1000;
  const seconds = useCountdownValue(state.phase, (elapsedSeconds) =>
    kind === 'stopwatch' ? elapsedSeconds : durationSeconds - elapsedSeconds,
  );
  const digitGroups = formatClockDigits(seconds).split(':');
  const scaledSize = digitGroups.length > 2 ? fontSize * HOURS_FONT_SCALE : fontSize;
  const label =
    kind === 'stopwatch'
      ? t('timer.elapsed', { duration: formatDuration(Math.floor(seconds / 60)) })
      : t('timer.remaining', { duration: formatDuration(Math.ceil(seconds / 60)) });
  // Margins trim Nunito's tall line box; a smaller `lineHeight` would clip the digits on iOS.
  const lineStyle = { fontSize: scaledSize, marginVertical: -0.18 * scaledSize };

  return (
    <View accessible role="timer" aria-label={label}>
      {(isStacked ? digitGroups : [digitGroups.join(':')]).map((line, lineIndex) => (
        <Text key={lineIndex} variant="timer" color={color} isCentered style={lineStyle}>
          {line}
        </Text>
      ))}
    </View>
  );
}
