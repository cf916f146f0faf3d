import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/theme/metrics';

type Props<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  renderOption: (value: Value) => ReactNode;
};

/** A labelled radio group of pictures, six to a row. */
export function OptionGrid<Value>({ label, options, value, onChange, renderOption }: Props<Value>): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="caption" color="textSubdued" aria-hidden>
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map((option) => (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={styles.option}
          >
            {renderOption(option.value)}
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  option: { width: '16.6%', height: 48, alignItems: 'center', justifyContent: 'center' },
});
