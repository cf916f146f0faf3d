import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';

type Props = { value: string; children?: ReactNode };

/** The trailing column of a row: a large number above its details. */
export function RowFigures({ value, children }: Props): ReactElement {
  return (
    <View style={styles.column}>
      <Text variant="value">{value}</Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'flex-end' },
});
