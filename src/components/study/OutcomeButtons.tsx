import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useHaptics } from '@/hooks/useHaptics';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { getOutcomeCount, type AnswerOutcome, type QuestionCounts } from '@/lib/question-counts';
import { RADII, SPACE } from '@/theme/metrics';
import { applyOpacity } from '@/theme/themes';

/** Correct is the widest because it is tapped most. */
const BUTTONS = [
  { outcome: 'correct', icon: 'checkmark-circle', color: 'success', flex: 1.25 },
  { outcome: 'wrong', icon: 'close-circle', color: 'danger', flex: 1.1 },
  { outcome: 'blank', icon: 'ellipse-outline', color: 'textSubdued', flex: 1 },
] as const;

type Props = { counts: QuestionCounts; height: number; onCount: (outcome: AnswerOutcome) => void };

/** The Correct, Wrong and Blank buttons of both question counters. */
export function OutcomeButtons({ counts, height, onCount }: Props): ReactElement {
  const { t, formatNumber } = useTranslator();
  const { colors } = useTheme();
  const playHaptic = useHaptics();

  return (
    <Row>
      {BUTTONS.map(({ outcome, icon, color, flex }) => {
        const label = t(`common.counts.${outcome}`);
        const countText = formatNumber(getOutcomeCount(counts, outcome));
        const tint = {
          backgroundColor: applyOpacity(colors[color], 0.09),
          borderColor: applyOpacity(colors[color], 0.28),
        };
        return (
          <Touchable
            key={outcome}
            aria-label={`${label}: ${countText}`}
            onPress={() => {
              playHaptic(outcome === 'wrong' ? 'impact' : 'tap');
              onCount(outcome);
            }}
            style={[styles.button, tint, { flex, minHeight: height }]}
          >
            <Text variant="title" color={color}>
              {countText}
            </Text>
            <Row gap={SPACE.xs} style={styles.label}>
              <Icon name={icon} size={15} color={color} />
              <Text variant="control" color={color} maxFontSizeMultiplier={1.2}>
                {label}
              </Text>
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderBottomWidth: 4,
  },
  label: { marginTop: -SPACE.xs, marginBottom: SPACE.xs },
});
