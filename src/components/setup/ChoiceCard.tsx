import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { useHaptics } from '@/hooks/useHaptics';
import { createStylesHook } from '@/hooks/useStyles';
import { RADII, SPACE } from '@/theme/metrics';
import { applyOpacity } from '@/theme/themes';

type Props = {
  label: string;
  isSelected: boolean;
  onSelect: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A radio button in the shape of a card. */
export function ChoiceCard({ label, isSelected, onSelect, style, children }: Props): ReactElement {
  const styles = useStyles();
  const playHaptic = useHaptics();

  function selectCard(): void {
    playHaptic('tap');
    if (!isSelected) onSelect();
  }

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={selectCard}
      style={[styles.card, isSelected && styles.selected, style]}
    >
      {children}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    padding: SPACE.md,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, boxShadow: `0 2px 14px ${applyOpacity(colors.primary, 0.28)}` },
}));
