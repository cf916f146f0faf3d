import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/theme/metrics';
import type { ColorName } from '@/theme/themes';

const MIN_WIDE_LAYOUT_WIDTH = 360;

type Props = { icon: IconName; color: ColorName; value: string; label: string };

/** One figure beside an icon. Two share a `Row`; on a narrow screen the icon moves above the figure. */
export function HighlightCard({ icon, color, value, label }: Props): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isWide = width / fontScale >= MIN_WIDE_LAYOUT_WIDTH;

  return (
    <Card accessible role="group" aria-label={`${label}: ${value}`} style={[styles.card, isWide && styles.wideCard]}>
      <IconTile icon={icon} color={color} />
      <View style={styles.texts}>
        <Text variant="value">{value}</Text>
        <Text variant="caption" color="textSubdued">
          {label}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignSelf: 'stretch', gap: 10, padding: SPACE.md },
  wideCard: { flexDirection: 'row', alignItems: 'center' },
  texts: { flexShrink: 1 },
});
