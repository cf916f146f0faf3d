import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/hooks/useStyles';
import { RADII, SIZES, SPACE } from '@/theme/metrics';

import { Text } from './Text';
import { Touchable } from './Touchable';

type Props<Value extends string> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text variant="control" color={isSelected ? 'primary' : 'textSubdued'} isCentered>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  group: {
    flexDirection: 'row',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  target: { flex: 1, minHeight: SIZES.touchTarget, paddingVertical: SPACE.xs },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACE.xs, borderRadius: RADII.tile },
  selected: { backgroundColor: colors.primaryContainer },
}));
