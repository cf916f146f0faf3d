import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LinearProgress } from '@/components/ui/charts/LinearProgress';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/theme/metrics';
import type { ThemeColor } from '@/theme/themes';

type Props = {
  icon: IconName;
  color: ThemeColor;
  title: string;
  value: string;
  /** Within 0..1. */
  progress: number;
  caption?: string;
};

/** An icon tile beside a title, a value and a bar in the tile's color. */
export function ProgressBarRow({ icon, color, title, value, progress, caption }: Props): ReactElement {
  return (
    <Row gap={SPACE.md} style={styles.row}>
      <IconTile icon={icon} color={color} />
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text variant="label" style={styles.title}>
            {title}
          </Text>
          <Text variant="caption" color="textSubdued">
            {value}
          </Text>
        </View>
        <LinearProgress progress={progress} color={color} />
        {caption ? (
          <Text variant="caption" color="textSubdued">
            {caption}
          </Text>
        ) : null}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.md },
  content: { flex: 1, gap: 6 },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  title: { maxWidth: '100%' },
});
