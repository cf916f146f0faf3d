import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';

type Props = { label: string; counts: readonly number[]; value: number; onChange: (count: number) => void };

export function CountPicker({ label, counts, value, onChange }: Props): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="caption" color="textSubdued" aria-hidden>
        {label}
      </Text>
      <SegmentedControl
        label={label}
        options={counts.map((count) => ({ value: String(count), label: String(count) }))}
        value={String(value)}
        onChange={(countText) => onChange(Number(countText))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
