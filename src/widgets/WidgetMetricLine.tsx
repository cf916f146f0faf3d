'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import { getMetricFontSizes } from '@/lib/widgets/metric-font-sizes';
import type { WidgetEntry, WidgetPalette } from '@/lib/widgets/snapshot-types';

import { WidgetText } from './WidgetText';

type Props = {
  name: 'minutes' | 'questions';
  entry: WidgetEntry;
  palette: WidgetPalette;
  width: number;
  scale: number;
};

export function WidgetMetricLine({ name, entry, palette, width, scale }: Props): ReactElement {
  const metric = entry[name];
  const { valueSize, captionSize } = getMetricFontSizes(metric, width, scale);
  // A top-aligned row aligns its texts by their baselines.
  return (
    <FlexWidget style={{ flexDirection: 'row', alignItems: 'flex-start' }}>
      <WidgetText text={String(metric.value)} size={valueSize} weight="black" color={palette[name]} />
      <WidgetText text={` ${metric.caption}`} size={captionSize} weight="bold" color={palette.textSubdued} />
    </FlexWidget>
  );
}
