import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStylesHook } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { joinDetails } from '@/lib/join-details';
import { RADII, SPACE } from '@/theme/metrics';
import { applyOpacity } from '@/theme/themes';

const OUTCOME_STYLES = {
  correct: { color: 'success', icon: 'checkmark-circle' },
  wrong: { color: 'danger', icon: 'close-circle' },
} as const;

type Props = {
  letter: string;
  text: string;
  /** Set on the correct option and on a wrong choice, once the question is answered. */
  outcome: keyof typeof OUTCOME_STYLES | null;
  onPress: () => void;
};

export function QuizOption({ letter, text, outcome, onPress }: Props): ReactElement {
  const { t } = useTranslator();
  const { colors } = useTheme();
  const styles = useStyles();
  const outcomeStyle = outcome && OUTCOME_STYLES[outcome];

  return (
    <Touchable
      aria-label={joinDetails([`${letter}: ${text}`, outcome && t(`common.counts.${outcome}`)])}
      onPress={onPress}
      style={[styles.option, outcomeStyle && { borderColor: colors[outcomeStyle.color] }]}
    >
      <View style={[styles.letter, outcomeStyle && { backgroundColor: colors[outcomeStyle.color] }]}>
        <Text variant="label" color={outcome ? 'onPrimary' : 'primary'} maxFontSizeMultiplier={1.4}>
          {letter}
        </Text>
      </View>
      <Text variant="label" style={styles.text}>
        {text}
      </Text>
      <View style={styles.icon}>{outcomeStyle && <Icon name={outcomeStyle.icon} color={outcomeStyle.color} />}</View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADII.control,
    borderWidth: 1.5,
    borderBottomWidth: 4,
    borderColor: applyOpacity(colors.primary, 0.2),
    backgroundColor: colors.surface,
  },
  letter: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryContainer,
  },
  text: { flex: 1 },
  icon: { width: 22 },
}));
