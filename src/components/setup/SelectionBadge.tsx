import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Checkmark } from '@/components/ui/Checkmark';

/** A checkmark on the corner of a `ChoiceCard` that has no room for one inside. */
export function SelectionBadge(): ReactElement {
  return (
    <View style={styles.badge}>
      <Checkmark shape="circle" isChecked />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -6, right: -6 },
});
