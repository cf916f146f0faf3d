import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMetricFontSizes } from '@/lib/widgets/metric-font-sizes';
import type { WidgetEntry, WidgetPalette } from '@/lib/widgets/snapshot-types';

import { PreviewText } from './PreviewText';

type Props = {
  name: 'minutes' | 'questions';
  entry: WidgetEntry;
  palette: WidgetPalette;
  width: number;
  scale: number;
};

export function PreviewMetric({ name, entry, palette, width, scale }: Props): ReactElement {
  const { valueSize, captionSize } = getMetricFontSizes(entry[name], width, scale);
  return (
    <View style={styles.line}>
      <PreviewText text={String(entry[name].value)} size={valueSize} weight="black" color={palette[name]} />
      <PreviewText text={entry[name].caption} size={captionSize} weight="bold" color={palette.textSubdued} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
});
